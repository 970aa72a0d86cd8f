import { QueryClient } from "@tanstack/react-query";

export function createQueryClient() {
  // Services check connectivity themselves, and fail with reason "offline".
  return new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: "always", retry: false },
      mutations: { gcTime: 0, networkMode: "always" },
    },
  });
}
