import { useAppServices } from "#hooks/app/useAppServices";

/**
 * Returns the stable `reportError(operationName, error)`, for an error that is
 * not thrown further. `operationName` holds no id and no user text.
 */
export function useReportError() {
  return useAppServices().adapters.reportError;
}
