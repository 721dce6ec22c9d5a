export default function EventOverviewScreen() {
  return null;
}
