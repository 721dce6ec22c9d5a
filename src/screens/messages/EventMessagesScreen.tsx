export default function EventMessagesScreen() {
  return null;
}
