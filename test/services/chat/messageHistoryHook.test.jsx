import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import { noop } from "es-toolkit";

import { AppServicesContext } from "#hooks/app/useAppServices";
import { UserServicesContext } from "#hooks/app/useUserServices";
import { useMessageHistory } from "#hooks/chat/useMessageHistory";
import { createConnectivityState } from "#services/app/connectivity";
import { createQueryClient } from "#services/query/createQueryClient";

test("lists a sent message before the live page has it", () => {
  const appServices = {
    adapters: { connectivity: createConnectivityState(true) },
  };
  const subscribeToSent = jest.fn(() => noop);
  const userServices = { userId: "client", outbox: { subscribeToSent } };
  const queryClient = createQueryClient();
  const wrapper = ({ children }) => (
    <AppServicesContext value={appServices}>
      <UserServicesContext value={userServices}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </UserServicesContext>
    </AppServicesContext>
  );
  const { result } = renderHook(
    () => useMessageHistory("chat", { isReadable: false }),
    { wrapper },
  );
  const [onSent] = subscribeToSent.mock.lastCall;

  act(() => onSent({ id: "message", connectionId: "chat", body: "Hello" }));

  expect(result.current.data).toMatchObject([{ id: "message", state: "sent" }]);
});
