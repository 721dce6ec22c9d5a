export default function EventRegistrationScreen() {
  return null;
}
