import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";

import { DEPLOY_REGION } from "./params.js";

initializeApp();
// A new project's quota can be as low as 10 instances a function.
setGlobalOptions({ region: DEPLOY_REGION, maxInstances: 10 });
