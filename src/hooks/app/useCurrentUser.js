import { useUserServices } from "#hooks/app/useUserServices";

/** @returns {{ userId: string, role: "client"|"therapist" }} */
export function useCurrentUser() {
  const { userId, role } = useUserServices();
  return { userId, role };
}
