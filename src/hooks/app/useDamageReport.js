import { useStore } from "zustand";

import { useUserServices } from "#hooks/app/useUserServices";

/** Returns the `lossKinds` that damaged stored values may have caused. */
export function useDamageReport() {
  const { store, dismiss } = useUserServices().damageReport;
  return { ...useStore(store), dismiss };
}
