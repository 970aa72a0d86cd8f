import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";

import { copyRequirement } from "./copyRequirement.js";

const isFactorRequired = (institution) =>
  Boolean(institution.get("isSecondFactorRequired"));

/** Applies a changed `isSecondFactorRequired` to the institution's therapists. */
export const handleInstitutionChange = onDocumentUpdated(
  { document: "institutions/{institutionId}", retry: true },
  async ({ data: { before, after }, params }) => {
    if (isFactorRequired(before) === isFactorRequired(after)) {
      return;
    }
    const firestore = getFirestore();
    const institutionRef = firestore.doc(
      `institutions/${params.institutionId}`,
    );
    await firestore.runTransaction(async (transaction) => {
      // Events arrive in any order, so the value in this one can be outdated.
      const institution = await transaction.get(institutionRef);
      if (institution.exists) {
        await copyRequirement(
          transaction,
          institutionRef,
          isFactorRequired(institution),
        );
      }
    });
  },
);
