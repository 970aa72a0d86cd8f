import { createAccountService } from "#services/account/createAccountService";
import { createCredentialService } from "#services/account/createCredentialService";
import { createSecurityService } from "#services/account/createSecurityService";
import { createAppConfigService } from "#services/app/createAppConfigService";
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
      // The Crisis screen's country while nobody is signed in.
      lastAccountCountry: null,
      // linkDeviceSettings moves these to the next profile that is opened.
      language: "system",
      crisisCountry: null,
      customCrisisPhone: null,
      gpPhone: null,
    },
  });
  const appConfig = createAppConfigService({
    firebase,
    adapters,
    deviceStorage,
  });
  const account = createAccountService({
    firebase,
    adapters,
    deviceStorage,
    deviceSettings,
    appConfig,
  });
  const server = {
    auth: firebase.auth,
    functions: firebase.functions,
    connectivity: adapters.connectivity,
    timeouts: adapters.timeouts,
  };
  const credentials = createCredentialService(server);

  return {
    adapters,
    deviceSettings,
    appConfig,
    queryClient: createQueryClient(),
    account,
    credentials,
    security: createSecurityService({ ...server, account, credentials }),
  };
}
