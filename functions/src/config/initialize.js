import { initializeApp } from "firebase-admin/app";
import { setGlobalOptions } from "firebase-functions/options";

import { DEPLOY_REGION } from "./params.js";

initializeApp();
setGlobalOptions({ region: DEPLOY_REGION, maxInstances: 20 });
