rules_version = '2';

// Whatever no `allow` grants is denied. So `institutions`, `signInCodes`,
// `rateLimits`, `deletedAccounts`, `secondFactors` and `auditEvents` have no block:
// only the Admin SDK reaches them.
//
// Reading an absent field or document is an error, and an error denies.
// A request may look up 10 distinct documents, and a transaction 20.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Values

    function getStoredData() {
      return resource == null ? {} : resource.data;
    }

    function getStoredMap(key) {
      let value = getStoredData().get(key, null);
      return value == null ? {} : value;
    }

    // A field that a released app does not write belongs in `optionalKeys`, and
    // is validated as `data.get(key, defaultValue)`. A key in neither list is
    // allowed only with the value that it has in `storedData`.
    function hasKeys(data, storedData, requiredKeys, optionalKeys) {
      let diff = data.diff(storedData);
      return data.keys().hasAll(requiredKeys)
        && diff.addedKeys().union(diff.changedKeys()).hasOnly(requiredKeys.concat(optionalKeys));
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isBetween(value, min, max) {
      return value >= min && value <= max;
    }

    function isInteger(value, min, max) {
      return value is int && isBetween(value, min, max);
    }

    // size() counts UTF-16 code units, as JavaScript's `length` does.
    function isString(value, minLength, maxLength) {
      return value is string && isBetween(value.size(), minLength, maxLength);
    }

    function isOptionalString(value, maxLength) {
      return value == null || isString(value, 0, maxLength);
    }

    // The counterpart of the name check in functions/src/account/registerUser.js.
    function isInvisible(text) {
      return text.matches('[\\p{Z}\\p{Cc}\\p{Cf}\\p{M}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{ffa0}]*');
    }

    // Rules cannot loop, so a list's items are checked where they are read.
    function isList(value, minLength, maxLength) {
      return value is list && isBetween(value.size(), minLength, maxLength);
    }

    // YYYY-MM-DD
    function isDate(value) {
      return value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // HH:mm
    function isTime(value) {
      return value.matches('([01][0-9]|2[0-3]):[0-5][0-9]');
    }

    // The format of Date#toISOString(), whose strings sort by time.
    function isInstant(value) {
      return value.matches('.{10}T.{5}:[0-5][0-9][.][0-9]{3}Z')
        && isDate(value[0:10])
        && isTime(value[11:16]);
    }

    // ---- Callers

    function getUser(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data;
    }

    function getConnection(connectionId) {
      return get(/databases/$(database)/documents/connections/$(connectionId)).data;
    }

    function hasVerifiedEmail() {
      return request.auth.token.email_verified == true;
    }

    // An ID token outlives a deletion or a revocation by up to an hour, so
    // every request is checked against the caller's user document. A custom token
    // can be redeemed an hour late, so its `issuedAt` replaces `auth_time`.
    function hasCurrentSignIn() {
      return hasVerifiedEmail()
        && getUser(request.auth.uid).deletedAt == null
        && getUser(request.auth.uid).tokensValidAfter <= request.auth.token.get('issuedAt', request.auth.token.auth_time);
    }

    // Only `verifySecondFactor` gives a sign-in the claim `secondFactorId`.
    function isUnrestricted(user) {
      return user.get('suspendedAt', null) == null
        && (!user.get('isSecondFactorRequired', false)
          || request.auth.token.secondFactorId == user.secondFactorId);
    }

    // Every grant goes through this, except a user's read of their own document.
    function hasActiveAccount() {
      return hasCurrentSignIn() && isUnrestricted(getUser(request.auth.uid));
    }

    function isCaller(userId) {
      return request.auth.uid == userId && hasActiveAccount();
    }

    function isActiveTherapistOf(clientId) {
      let client = getUser(clientId);
      return isCaller(client.activeTherapistId) && client.deletedAt == null;
    }

    function isActiveMember(connection) {
      return connection.status == 'active'
        && (isCaller(connection.clientId) || isCaller(connection.therapistId));
    }

    // After a connection ends, its client keeps read access and its therapist has none.
    function isMember(connection) {
      return isCaller(connection.clientId) || isActiveMember(connection);
    }

    // ---- Accounts and their synced collections

    match /users/{userId} {
      function isValidPreferences(preferences) {
        return hasKeys(preferences, getStoredMap('preferences'), [
            'language', 'isUnreadMailEnabled', 'crisisCountry', 'customCrisisPhone'
          ], ['appLanguage'])
          && preferences.get('appLanguage', 'system') in ['system', 'en', 'nl']
          && preferences.language in ['en', 'nl']
          && preferences.isUnreadMailEnabled is bool
          && isOptionalString(preferences.crisisCountry, 8)
          && isOptionalString(preferences.customCrisisPhone, 32);
      }

      // It tells the app of a suspension, or that the second factor is needed.
      allow get: if request.auth.uid == userId && hasCurrentSignIn();
      // An absent document tells the app that the user has yet to choose a role.
      allow get: if resource == null
        && request.auth.uid == userId
        && hasVerifiedEmail();
      allow update: if isCaller(userId)
        && changesOnly(['displayName', 'gpPhone', 'preferences'])
        && isString(request.resource.data.displayName, 1, 80)
        // Release 1.0.0 accepted an invisible name, which must not block other changes.
        && (request.resource.data.displayName == resource.data.displayName
          || !isInvisible(request.resource.data.displayName))
        && isOptionalString(request.resource.data.gpPhone, 32)
        && isValidPreferences(request.resource.data.preferences);

      // Functions write a notice. Its owner marks it as seen, and dismisses it.
      match /notices/{noticeId} {
        allow read, delete: if isCaller(userId);
        allow update: if isCaller(userId)
          && changesOnly(['isSeen', 'isMailed'])
          && request.resource.data.isSeen == true
          && request.resource.data.isMailed == false;
      }

      // A therapist's own notes on a client, which outlast the connection.
      match /privateNotes/{noteId} {
        function isValidPrivateNote(data) {
          return hasKeys(data, getStoredData(), [
              'id', 'connectionId', 'clientId', 'sessionId', 'text', 'createdAt', 'updatedAt'
            ], [])
            && data.id == noteId
            && isOptionalString(data.sessionId, 128)
            && isString(data.text, 1, 20000)
            && data.updatedAt == request.time;
        }

        // The purge of a deleted client would miss a note that arrives during it.
        function isAboutOwnClient(data) {
          let connection = getConnection(data.connectionId);
          return connection.therapistId == userId
            && connection.clientId == data.clientId
            && getUser(data.clientId).deletedAt == null;
        }

        allow read, delete: if isCaller(userId);
        allow create: if isCaller(userId)
          && isValidPrivateNote(request.resource.data)
          && isAboutOwnClient(request.resource.data)
          && request.resource.data.createdAt == request.time;
        allow update: if isCaller(userId)
          && isValidPrivateNote(request.resource.data)
          && changesOnly(['text', 'updatedAt']);
      }

      // Devices pull the revisions above their cursor, so they would miss a
      // revision outside the range by which this transaction raises the counter.
      // All documents of one push share these look-ups.
      function isNewRevision(revision, collectionName) {
        let counterPath = /databases/$(database)/documents/users/$(userId)/syncCounters/$(collectionName);
        let previousRevision = exists(counterPath) ? get(counterPath).data.revision : 0;
        return isInteger(revision, previousRevision + 1, getAfter(counterPath).data.revision);
      }

      function canPush(data, collectionName, documentId) {
        return isCaller(userId)
          && data.id == documentId
          && documentId.size() <= 128
          && isString(data.deviceId, 1, 64)
          && isList(data.saveIds, 1, 20)
          && isNewRevision(data.revision, collectionName);
      }

      function addSyncKeys(keys) {
        return keys.concat(['id', 'revision', 'deviceId', 'saveIds', 'isDeleted']);
      }

      function isRecord(data, requiredKeys, optionalKeys) {
        return data.isDeleted == false
          && hasKeys(data, getStoredData(), addSyncKeys(requiredKeys), optionalKeys);
      }

      // A synced document is never deleted: other devices pull its tombstone.
      // `storedData` is empty, so that a tombstone cannot retain any content.
      function isTombstone(data, retainedKeys) {
        return data.isDeleted == true && hasKeys(data, {}, addSyncKeys(retainedKeys), []);
      }

      // Each synced collection's block ends by granting this for its own counter.
      // The upper bound keeps a counter within JavaScript's safe integers.
      function canRaiseCounter() {
        let data = request.resource.data;
        let previousRevision = resource == null ? 0 : resource.data.revision;
        return isCaller(userId)
          && hasKeys(data, getStoredData(), ['revision'], [])
          && isInteger(data.revision - previousRevision, 1, 500);
      }

      match /syncCounters/{collectionName} {
        allow read: if isCaller(userId);
      }

      // A push that unshares a record replaces the random `id`, so that a
      // therapist's app drops the records that it has read without a listener.
      match /unshareSignals/{collectionName} {
        allow get: if isCaller(userId) || isActiveTherapistOf(userId);
        allow create, update: if isCaller(userId)
          && collectionName == 'registrations'
          && hasKeys(request.resource.data, getStoredData(), ['id'], [])
          && isString(request.resource.data.id, 1, 64);
      }

      match /registrations/{registrationId} {
        function isValidThoughtRecord(record) {
          return hasKeys(record, getStoredMap('thoughtRecord'), [
              'evidenceFor', 'evidenceAgainst', 'balancedThought', 'moodAfter'
            ], [])
            && isString(record.evidenceFor, 0, 2000)
            && isString(record.evidenceAgainst, 0, 2000)
            && isString(record.balancedThought, 0, 2000)
            && (record.moodAfter == null || isInteger(record.moodAfter, 1, 10));
        }

        function isValidRegistration(data) {
          return isRecord(data, [
              'clientId', 'type', 'mood', 'feelings', 'text', 'situation', 'occurredAt',
              'utcOffsetMinutes', 'updatedAt', 'isPrivate', 'conflictOfId', 'thoughtRecord'
            ], ['activities'])
            && data.clientId == userId
            && data.type in ['thought', 'feeling', 'interaction', 'behaviour']
            && isInteger(data.mood, 1, 10)
            && isList(data.feelings, 0, 20)
            && isList(data.get('activities', []), 0, 100)
            && isString(data.text, 0, 5000)
            && (data.text != '' || data.feelings != [])
            && isOptionalString(data.situation, 1000)
            && isInstant(data.occurredAt)
            && isInteger(data.utcOffsetMinutes, -840, 840)
            && isInstant(data.updatedAt)
            && data.isPrivate is bool
            && isOptionalString(data.conflictOfId, 128)
            && (data.thoughtRecord == null || isValidThoughtRecord(data.thoughtRecord));
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.isPrivate == false
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'registrations', registrationId)
          && (isTombstone(request.resource.data, []) || isValidRegistration(request.resource.data));
      }
      match /syncCounters/registrations { allow create, update: if canRaiseCounter(); }

      match /activities/{activityId} {
        // Any other id is the key of a starter activity, which has no name.
        function hasUuid() {
          return activityId.matches('[0-9a-fA-F-]{36}');
        }

        function isValidActivity(data) {
          return isRecord(data, ['name', 'isHidden'], [])
            && (hasUuid() ? isString(data.name, 1, 60) : data.name == null)
            && data.isHidden is bool;
        }

        // A therapist calls `getActivityNames`, which requires a shared registration.
        allow read: if isCaller(userId);
        allow create, update: if canPush(request.resource.data, 'activities', activityId)
          && (isTombstone(request.resource.data, []) || isValidActivity(request.resource.data));
      }
      match /syncCounters/activities { allow create, update: if canRaiseCounter(); }

      // Each series costs a look-up. A push that exceeds the limit is denied, and
      // sent again in smaller batches.
      function hasAssignerOfSeries(data) {
        let firstTaskPath = /databases/$(database)/documents/users/$(userId)/tasks/$(data.seriesId);
        return get(firstTaskPath).data.assignedBy == data.assignedBy;
      }

      match /tasks/{taskId} {
        function isValidKind(kind) {
          return kind in ['todo', 'activity', 'fearLadder', 'experiment', 'thoughtRecord', 'article', 'questionnaire', 'safetyPlan'];
        }

        function isValidSchedule(data) {
          return (data.dueDate == null || isDate(data.dueDate))
            && (data.dueTime == null || isTime(data.dueTime))
            && data.repeat in ['none', 'daily', 'weekly', 'biweekly']
            && isList(data.get('weekdays', []), 0, 7)
            && (data.get('endDate', null) == null || isDate(data.endDate))
            && isList(data.get('pastSchedules', []), 0, 20)
            && (data.dueDate != null || (data.dueTime == null && data.repeat == 'none'));
        }

        // Only functions write `assignment`, and an assigned task's removal is final.
        function keepsAssignment(data, storedData) {
          return data.get('assignment', null) == storedData.get('assignment', null)
            && (data.assignedBy == null
              || storedData.get('removedBy', null) == null
              || (data.isHidden && data.removedBy == storedData.removedBy));
        }

        function isValidTask(data) {
          return isRecord(data, [
              'ownerId', 'assignedBy', 'seriesId', 'title', 'dueDate', 'dueTime', 'repeat',
              'status', 'completedAt', 'steps', 'isHidden', 'updatedAt'
            ], [
              'kind', 'instructions', 'resourceId', 'weekdays', 'endDate', 'pastSchedules',
              'assignment', 'removedBy', 'removedAt', 'conflictOfId'
            ])
            && data.ownerId == userId
            && isString(data.title, 1, 200)
            && isValidKind(data.get('kind', 'todo'))
            && isString(data.get('instructions', ''), 0, 2000)
            && isOptionalString(data.get('resourceId', null), 128)
            && isValidSchedule(data)
            && data.status in ['open', 'done']
            && (data.completedAt == null || isInstant(data.completedAt))
            && isList(data.steps, 0, 50)
            && data.isHidden is bool
            && data.get('removedBy', null) in [null, 'client', 'therapist']
            && (data.get('removedAt', null) == null || isInstant(data.removedAt))
            && isOptionalString(data.get('conflictOfId', null), 128)
            && keepsAssignment(data, getStoredData())
            && isInstant(data.updatedAt);
        }

        function canWriteTask(data) {
          return canPush(data, 'tasks', taskId)
            && isString(data.seriesId, 1, 128)
            && (isTombstone(data, ['assignedBy', 'seriesId']) || isValidTask(data));
        }

        // Only `assignTask` starts an assigned series. A phone can still hold its
        // unsynced format 1 instances: `${seriesId}_1`, `${seriesId}_2` and so on.
        function continuesAssignedSeries(data) {
          return taskId.replace('_[1-9][0-9]*$', '') == data.seriesId
            && hasAssignerOfSeries(data);
        }

        // An edit that overwrites a tombstone restores the task as the owner's own.
        function keepsAssigner(data) {
          return data.assignedBy == resource.data.assignedBy
            || (resource.data.isDeleted && data.assignedBy == null);
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.assignedBy == request.auth.uid
          && isActiveTherapistOf(userId);
        allow create: if canWriteTask(request.resource.data)
          && (request.resource.data.assignedBy == null || continuesAssignedSeries(request.resource.data));
        allow update: if canWriteTask(request.resource.data)
          && keepsAssigner(request.resource.data)
          && request.resource.data.seriesId == resource.data.seriesId;
      }
      match /syncCounters/tasks { allow create, update: if canRaiseCounter(); }

      match /taskOccurrences/{occurrenceId} {
        // A merge unites two devices' lists, so their bounds exceed the app's.
        function isValidOccurrence(data) {
          return isRecord(data, [
              'ownerId', 'assignedBy', 'seriesId', 'date', 'doneStepIds', 'stepCount',
              'completionTimes', 'attempts', 'originalTexts', 'updatedAt'
            ], [])
            && data.ownerId == userId
            && isDate(data.date)
            && occurrenceId == data.seriesId + '_' + data.date
            && isList(data.doneStepIds, 0, 200)
            && isInteger(data.stepCount, 0, 50)
            && isList(data.completionTimes, 0, 20)
            && isList(data.attempts, 0, 100)
            && isList(data.originalTexts, 0, 200)
            && isInstant(data.updatedAt)
            && (data.assignedBy == null || hasAssignerOfSeries(data));
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.assignedBy == request.auth.uid
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'taskOccurrences', occurrenceId)
          && (isTombstone(request.resource.data, []) || isValidOccurrence(request.resource.data));
      }
      match /syncCounters/taskOccurrences { allow create, update: if canRaiseCounter(); }

      match /questionnaireResponses/{responseId} {
        function isValidScore(data) {
          return data.direction in ['lowerIsBetter', 'higherIsBetter']
            && (data.reliableChange == null || data.reliableChange > 0)
            && data.minTotalScore is number
            && data.maxTotalScore > data.minTotalScore
            && (data.totalScore == null || isBetween(data.totalScore, data.minTotalScore, data.maxTotalScore))
            && data.hasTotalScore == (data.totalScore != null)
            && data.hasSelfHarmAnswer is bool;
        }

        function isValidResponse(data) {
          return isRecord(data, [
              'questionnaireId', 'questionnaireVersion', 'scaleId', 'instrument', 'title',
              'copyright', 'language', 'direction', 'reliableChange', 'minTotalScore',
              'maxTotalScore', 'answers', 'totalScore', 'hasTotalScore', 'hasSelfHarmAnswer',
              'answeredAt', 'date', 'isPrivate'
            ], [])
            && isString(data.questionnaireId, 1, 128)
            && isString(data.questionnaireVersion, 1, 64)
            && isString(data.scaleId, 1, 200)
            && isOptionalString(data.instrument, 32)
            && isString(data.title, 1, 200)
            && isOptionalString(data.copyright, 4000)
            && isString(data.language, 2, 3)
            && isList(data.answers, 1, 50)
            && isValidScore(data)
            && isInstant(data.answeredAt)
            && isDate(data.date)
            && data.isPrivate is bool;
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.isPrivate == false
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'questionnaireResponses', responseId)
          && (isTombstone(request.resource.data, []) || isValidResponse(request.resource.data));
      }
      match /syncCounters/questionnaireResponses { allow create, update: if canRaiseCounter(); }

      match /goals/{goalId} {
        function isValidGoal(data) {
          return isRecord(data, ['text', 'ratings', 'reachedOn', 'isPrivate', 'conflictOfId', 'createdAt'], [])
            && isString(data.text, 1, 200)
            // One a day, for over 13 years.
            && isList(data.ratings, 0, 5000)
            && (data.reachedOn == null || isDate(data.reachedOn))
            && isOptionalString(data.conflictOfId, 128)
            && data.isPrivate is bool
            && isInstant(data.createdAt);
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.isPrivate == false
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'goals', goalId)
          && (isTombstone(request.resource.data, []) || isValidGoal(request.resource.data));
      }
      match /syncCounters/goals { allow create, update: if canRaiseCounter(); }

      match /bookmarks/{articleId} {
        function isValidBookmark(data) {
          return isRecord(data, ['userId', 'articleId', 'savedAt'], [])
            && data.userId == userId
            && data.articleId == articleId
            && isInstant(data.savedAt);
        }

        allow read: if isCaller(userId);
        allow create, update: if canPush(request.resource.data, 'bookmarks', articleId)
          && (isTombstone(request.resource.data, []) || isValidBookmark(request.resource.data));
      }
      match /syncCounters/bookmarks { allow create, update: if canRaiseCounter(); }

      match /safetyPlanItems/{itemId} {
        function isValidSafetyPlanItem(data) {
          return isRecord(data, [
              'ownerId', 'section', 'text', 'phone', 'sharedWithTherapistId', 'createdAt', 'updatedAt'
            ], ['conflictOfId'])
            && data.ownerId == userId
            && data.section in ['warningSigns', 'copingStrategies', 'contacts', 'safeSurroundings', 'reasonsToLive']
            && isString(data.text, 1, 500)
            && isOptionalString(data.phone, 32)
            && isOptionalString(data.sharedWithTherapistId, 128)
            && isOptionalString(data.get('conflictOfId', null), 128)
            && isInstant(data.createdAt)
            && isInstant(data.updatedAt);
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.sharedWithTherapistId == request.auth.uid
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'safetyPlanItems', itemId)
          && (isTombstone(request.resource.data, []) || isValidSafetyPlanItem(request.resource.data));
      }
      match /syncCounters/safetyPlanItems { allow create, update: if canRaiseCounter(); }
    }

    match /therapistProfiles/{therapistId} {
      function isValidAbsence(absence) {
        return absence == null || (hasKeys(absence, {}, [
            'startDate', 'endDate', 'colleagueName', 'colleaguePhone', 'countryCode'
          ], [])
          && isDate(absence.startDate)
          && isDate(absence.endDate)
          && absence.startDate <= absence.endDate
          && isString(absence.colleagueName, 1, 80)
          && isString(absence.colleaguePhone, 1, 32)
          && isOptionalString(absence.countryCode, 8));
      }

      allow get: if isCaller(therapistId);
      allow get: if hasActiveAccount()
        && getUser(request.auth.uid).activeTherapistId == therapistId;
      allow update: if isCaller(therapistId)
        && changesOnly(['availabilityNote', 'absence'])
        && isValidAbsence(request.resource.data.get('absence', null))
        && isString(request.resource.data.availabilityNote, 0, 500);
    }

    // ---- Connections and chat

    match /connections/{connectionId} {
      function getAttachment(attachmentId) {
        return get(/databases/$(database)/documents/connections/$(connectionId)/attachments/$(attachmentId)).data;
      }

      function canReadChat() {
        return isMember(getConnection(connectionId));
      }

      function canWriteChat() {
        return isActiveMember(getConnection(connectionId));
      }

      allow read: if isCaller(resource.data.clientId) || isCaller(resource.data.therapistId);

      match /messages/{messageId} {
        // Chunks are sent in order, so the last one completes an upload.
        function isOwnCompleteUpload(attachmentId) {
          let attachment = getAttachment(attachmentId);
          let lastIndex = string(attachment.chunkCount - 1);
          return attachment.ownerId == request.auth.uid
            && exists(/databases/$(database)/documents/connections/$(connectionId)/attachments/$(attachmentId)/chunks/$(lastIndex));
        }

        // Ids only: each reader resolves them with their own access.
        function isValidReference(reference) {
          return hasKeys(reference, {}, reference.type == 'attempt' ? ['type', 'id', 'occurrenceId'] : ['type', 'id'], [])
            && reference.type in ['registration', 'attempt', 'article']
            && isString(reference.id, 1, 128)
            && isString(reference.get('occurrenceId', ''), 0, 128);
        }

        function isValidMessage(data) {
          return hasKeys(data, getStoredData(), ['id', 'connectionId', 'senderId', 'body', 'attachmentId', 'sentAt'], ['reference'])
            && data.id == messageId
            && data.connectionId == connectionId
            && data.senderId == request.auth.uid
            && (data.body != null || data.attachmentId != null || 'reference' in data)
            && (!('reference' in data) || isValidReference(data.reference))
            && (data.body == null || isString(data.body, 1, 5000))
            && (data.attachmentId == null || isOwnCompleteUpload(data.attachmentId))
            && data.sentAt == request.time;
        }

        allow read: if canReadChat();
        allow create: if canWriteChat() && isValidMessage(request.resource.data);
      }

      match /readReceipts/{readerId} {
        allow read: if canReadChat();
        allow create, update: if canReadChat()
          && readerId == request.auth.uid
          && hasKeys(request.resource.data, getStoredData(), ['readAt'], [])
          && request.resource.data.readAt <= request.time;
      }

      // A file of up to 20 MiB, stored in chunks of 512 KiB.
      match /attachments/{attachmentId} {
        function isSupportedType(kind, mime) {
          return (kind == 'image' && mime in ['image/jpeg', 'image/png', 'image/gif', 'image/webp'])
            || (kind == 'file' && mime == 'application/pdf');
        }

        function isValidAttachment(data) {
          return hasKeys(data, getStoredData(), [
              'id', 'ownerId', 'kind', 'mime', 'sizeBytes', 'fileName', 'storagePath',
              'chunkCount', 'hasMessage', 'createdAt'
            ], ['thumbnail'])
            && isOptionalString(data.get('thumbnail', null), 36000)
            && data.id == attachmentId
            && data.ownerId == request.auth.uid
            && isSupportedType(data.kind, data.mime)
            && isInteger(data.sizeBytes, 1, 20971520)
            && isString(data.fileName, 1, 255)
            && data.storagePath == 'connections/' + connectionId + '/attachments/' + attachmentId
            && data.chunkCount == math.ceil(data.sizeBytes / 524288.0)
            && data.hasMessage == false
            && data.createdAt == request.time;
        }

        allow read: if canReadChat();
        allow create: if canWriteChat() && isValidAttachment(request.resource.data);
        // Deleting an absent attachment succeeds, so removal is idempotent.
        allow delete: if canWriteChat()
          && (resource == null || resource.data.ownerId == request.auth.uid);

        match /chunks/{chunkIndex} {
          function isUploader() {
            return canWriteChat() && getAttachment(attachmentId).ownerId == request.auth.uid;
          }

          allow read: if canReadChat();
          // 512 KiB is 699052 characters of base64.
          allow create: if isUploader()
            && chunkIndex.matches('0|[1-9][0-9]*')
            && int(chunkIndex) < getAttachment(attachmentId).chunkCount
            && hasKeys(request.resource.data, getStoredData(), ['data'], [])
            && isString(request.resource.data.data, 1, 699052);
          allow delete: if isUploader();
        }
      }
    }

    // ---- Sessions

    match /sessions/{sessionId} {
      function getSession() {
        return get(/databases/$(database)/documents/sessions/$(sessionId)).data;
      }

      function canManageSession(session) {
        let connection = getConnection(session.connectionId);
        return connection.status == 'active' && isCaller(connection.therapistId);
      }

      function hasValidDetails(data) {
        return data.scheduledAt is timestamp
          && isInteger(data.get('durationMinutes', 45), 5, 480)
          && isString(data.agenda, 0, 2000)
          && isOptionalString(data.videoUrl, 500)
          && (data.videoUrl == null || data.videoUrl.matches('(?i)https://\\S+'));
      }

      function isValidNewSession(data) {
        return hasKeys(data, getStoredData(), [
            'id', 'connectionId', 'clientId', 'therapistId', 'activeTherapistId', 'scheduledAt',
            'status', 'agenda', 'videoUrl', 'startedAt', 'endedAt'
          ], ['durationMinutes', 'seriesId'])
          && data.id == sessionId
          && isOptionalString(data.get('seriesId', null), 128)
          && data.clientId == getConnection(data.connectionId).clientId
          && data.therapistId == request.auth.uid
          && data.activeTherapistId == request.auth.uid
          && data.status == 'scheduled'
          && data.startedAt == null
          && data.endedAt == null
          && hasValidDetails(data);
      }

      function isEditBeforeStart() {
        return resource.data.status == 'scheduled'
          && changesOnly(['scheduledAt', 'durationMinutes', 'agenda', 'videoUrl'])
          && hasValidDetails(request.resource.data);
      }

      function isVideoUrlCorrection() {
        return resource.data.status == 'live'
          && changesOnly(['videoUrl'])
          && hasValidDetails(request.resource.data);
      }

      function isTransition(fromStatus, toStatus, timestampKey, otherKeys) {
        return resource.data.status == fromStatus
          && request.resource.data.status == toStatus
          && request.resource.data[timestampKey] == request.time
          && changesOnly(['status', timestampKey].concat(otherKeys));
      }

      function isSeriesCancellation() {
        return isTransition('scheduled', 'ended', 'cancelledAt', ['cancelledFromId'])
          && resource.data.seriesId is string
          && isString(request.resource.data.cancelledFromId, 1, 128);
      }

      function isMarkedAsMissed() {
        return request.resource.data.get('isMissed', false) == true
          && (isTransition('live', 'ended', 'cancelledAt', ['isMissed'])
            || (isTransition('scheduled', 'ended', 'cancelledAt', ['isMissed'])
              && resource.data.scheduledAt <= request.time));
      }

      function canReadSessionContent() {
        return isMember(getConnection(getSession().connectionId));
      }

      function canWriteAsAuthor(data, sessionStatuses) {
        return data.authorId == request.auth.uid
          && getSession().status in sessionStatuses
          && isActiveMember(getConnection(getSession().connectionId));
      }

      // A query over all of a therapist's sessions cannot look up each connection,
      // so the server clears `activeTherapistId` when a connection ends.
      allow read: if isCaller(resource.data.clientId) || isCaller(resource.data.activeTherapistId);
      // An insert-if-absent transaction first reads the absent document.
      allow get: if resource == null && hasActiveAccount();
      allow create: if canManageSession(request.resource.data)
        && isValidNewSession(request.resource.data);
      // A cancelled or missed session has the status 'ended', and no `endedAt`.
      allow update: if canManageSession(resource.data)
        && (isEditBeforeStart()
          || isTransition('scheduled', 'live', 'startedAt', [])
          || isTransition('scheduled', 'ended', 'cancelledAt', [])
          || isTransition('live', 'ended', 'endedAt', [])
          || isVideoUrlCorrection()
          || isSeriesCancellation()
          || isMarkedAsMissed());

      match /notes/{noteId} {
        function canWriteNote(data) {
          return canWriteAsAuthor(data, ['live']);
        }

        function isValidNote(data) {
          return hasKeys(data, getStoredData(), ['id', 'authorId', 'text', 'createdAt', 'updatedAt'], [])
            && data.id == noteId
            && isString(data.text, 0, 20000)
            && data.updatedAt == request.time;
        }

        allow read: if canReadSessionContent();
        allow create: if canWriteNote(request.resource.data)
          && isValidNote(request.resource.data)
          && request.resource.data.createdAt == request.time;
        allow update: if canWriteNote(resource.data)
          && isValidNote(request.resource.data)
          && changesOnly(['text', 'updatedAt']);
        allow delete: if canWriteNote(resource.data);
      }

      match /agendaTopics/{topicId} {
        function canWriteTopic(data) {
          return canWriteAsAuthor(data, ['scheduled', 'live']);
        }

        function isValidTopic(data) {
          return hasKeys(data, getStoredData(), ['id', 'authorId', 'text', 'createdAt'], ['registrationId'])
            && data.id == topicId
            && ('registrationId' in data
              ? data.text == '' && isString(data.registrationId, 1, 128)
              : isString(data.text, 1, 500));
        }

        allow read: if canReadSessionContent();
        allow create: if canWriteTopic(request.resource.data)
          && isValidTopic(request.resource.data)
          && request.resource.data.createdAt == request.time;
        allow update: if canWriteTopic(resource.data)
          && isValidTopic(request.resource.data)
          && changesOnly(['text']);
        allow delete: if canWriteTopic(resource.data);
      }
    }

    // ---- Configuration, library and helpdesk

    // Public, because the app reads `config/app` before sign-in.
    match /config/{documentId} {
      allow read: if true;
    }

    match /questionnaires/{questionnaireId} {
      allow read: if hasActiveAccount();
    }

    match /articles/{articleId} {
      allow read: if hasActiveAccount();
    }

    match /syncCounters/{collectionName} {
      allow read: if hasActiveAccount();
    }

    match /helpTickets/{ticketId} {
      function isValidHelpTicket(data) {
        return hasKeys(data, getStoredData(), ['id', 'userId', 'subject', 'message', 'status', 'createdAt'], ['errorLog'])
          && data.id == ticketId
          && isString(data.subject, 1, 120)
          && isString(data.message, 1, 5000)
          && isOptionalString(data.get('errorLog', null), 2500)
          && data.status == 'open'
          && data.createdAt == request.time;
      }

      allow read: if isCaller(resource.data.userId);
      // An insert-if-absent transaction first reads the absent document.
      allow get: if resource == null && hasActiveAccount();
      allow create: if isCaller(request.resource.data.userId)
        && isValidHelpTicket(request.resource.data);
    }
  }
}
