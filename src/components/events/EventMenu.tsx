/** The overflow button in the Event home header. It reads the event from `useCurrentEvent()`. */
export default function EventMenu() {
  return null;
}
