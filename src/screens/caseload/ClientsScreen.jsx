import { Caseload } from "#blocks/caseload/Caseload";

export function ClientsScreen() {
  return <Caseload />;
}
