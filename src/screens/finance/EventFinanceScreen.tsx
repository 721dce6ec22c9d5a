export default function EventFinanceScreen() {
  return null;
}
