export default function EventMicrositeScreen() {
  return null;
}
