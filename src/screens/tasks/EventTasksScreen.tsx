export default function EventTasksScreen() {
  return null;
}
