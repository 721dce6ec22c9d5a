export default function EventGuestsScreen() {
  return null;
}
