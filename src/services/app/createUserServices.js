import { CLIENT_FEATURES } from "#services/app/clientFeatures";
import {
  COMMON_FEATURES,
  createRemindersFeature,
} from "#services/app/commonFeatures";
import { THERAPIST_FEATURES } from "#services/app/therapistFeatures";
import { createQueueList } from "#services/queues/createQueueList";

/**
 * Runs the feature factories of `baseServices.role`. Only they receive
 * `privateDependencies`. `clientServices` is null for a therapist.
 */
export function createUserServices(baseServices, privateDependencies) {
  const features = [];

  /** Returns the services that `factories` add to `existingServices`. */
  function addFeatures(factories, existingServices) {
    const services = {};
    for (const createFeature of factories) {
      const feature = createFeature({
        ...privateDependencies,
        ...baseServices,
        ...existingServices,
        ...services,
      });
      features.push(feature);
      Object.assign(services, feature.services);
    }
    return services;
  }

  const isClient = baseServices.role === "client";
  const common = addFeatures(COMMON_FEATURES, {});
  const clientOnly = addFeatures(isClient ? CLIENT_FEATURES : [], common);
  const therapistOnly = addFeatures(isClient ? [] : THERAPIST_FEATURES, common);
  const { reminders } = addFeatures([createRemindersFeature], {
    ...common,
    ...clientOnly,
  });
  const { start, stop, removeSyncedData, ...queues } = createQueueList(
    features.flatMap((feature) => feature.queues ?? []),
  );
  const { collections, sync } = isClient ? clientOnly : therapistOnly;
  const userServices = {
    ...baseServices,
    ...common,
    collections,
    sync,
    reminders,
    queues,
  };

  return {
    userServices,
    clientServices: isClient ? { ...userServices, ...clientOnly } : null,
    features: [{ start, stop, removeSyncedData }, ...features],
  };
}
