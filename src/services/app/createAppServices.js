import { createAccountService } from "#services/auth/createAccountService";
import { createCredentialService } from "#services/auth/createCredentialService";
import { createSecurityService } from "#services/auth/createSecurityService";
import { createQueryClient } from "#services/query/createQueryClient";
import { createEncryptedStorage } from "#services/storage/createEncryptedStorage";
import { createPersistedValues } from "#services/storage/createPersistedValues";

/** Wires the services that exist whether or not a user is signed in. */
export function createAppServices({ firebase, adapters }) {
  const deviceStorage = createEncryptedStorage({
    ...adapters,
    namespace: "device",
  });
  const deviceSettings = createPersistedValues({
    storage: deviceStorage,
    key: "settings",
    defaultValues: {
      themeName: "system",
      language: "system",
      // The Crisis screen uses these while nobody is signed in.
      crisisCountry: null,
      customCrisisPhone: null,
      gpPhone: null,
    },
  });
  const account = createAccountService({
    firebase,
    adapters,
    deviceStorage,
    deviceSettings,
  });
  const server = {
    auth: firebase.auth,
    functions: firebase.functions,
    connectivity: adapters.connectivity,
  };
  const credentials = createCredentialService(server);

  return {
    adapters,
    deviceSettings,
    queryClient: createQueryClient(),
    account,
    credentials,
    security: createSecurityService({ ...server, account, credentials }),
  };
}
