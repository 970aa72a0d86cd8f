rules_version = '2';

// Whatever no `allow` grants is denied. So `institutions`, `signInCodes` and
// `rateLimits` have no block: only the Admin SDK reaches them.
//
// Reading an absent field or document is an error, and an error denies.
// A request may look up 10 distinct documents, and a transaction 20.
service cloud.firestore {
  match /databases/{database}/documents {

    // ---- Values

    function hasExactKeys(data, keys) {
      return data.keys().toSet() == keys.toSet();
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
    // every request is checked against the caller's user document.
    function hasActiveAccount() {
      return hasVerifiedEmail()
        && getUser(request.auth.uid).deletedAt == null
        && getUser(request.auth.uid).tokensValidAfter <= request.auth.token.auth_time;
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
        return hasExactKeys(preferences, ['language', 'isUnreadMailEnabled', 'crisisCountry', 'customCrisisPhone'])
          && preferences.language in ['en', 'nl']
          && preferences.isUnreadMailEnabled is bool
          && isOptionalString(preferences.crisisCountry, 8)
          && isOptionalString(preferences.customCrisisPhone, 32);
      }

      allow get: if isCaller(userId);
      // An absent document tells the app that the user has yet to choose a role.
      allow get: if resource == null
        && request.auth.uid == userId
        && hasVerifiedEmail();
      allow update: if isCaller(userId)
        && changesOnly(['displayName', 'gpPhone', 'preferences'])
        && isString(request.resource.data.displayName, 1, 80)
        && isOptionalString(request.resource.data.gpPhone, 32)
        && isValidPreferences(request.resource.data.preferences);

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

      function hasContentKeys(data, keys) {
        return hasExactKeys(data, keys.concat(['id', 'revision', 'deviceId', 'saveIds', 'isDeleted']));
      }

      function isRecord(data, keys) {
        return data.isDeleted == false && hasContentKeys(data, keys);
      }

      // A synced document is never deleted: a tombstone tells the other devices.
      function isTombstone(data, retainedKeys) {
        return data.isDeleted == true && hasContentKeys(data, retainedKeys);
      }

      match /syncCounters/{collectionName} {
        // The upper bound keeps a counter within JavaScript's safe integers.
        function isRaisedCounter(data) {
          let previousRevision = resource == null ? 0 : resource.data.revision;
          return hasExactKeys(data, ['revision'])
            && isInteger(data.revision - previousRevision, 1, 500);
        }

        allow read: if isCaller(userId);
        allow create, update: if isCaller(userId)
          && collectionName in ['registrations', 'tasks', 'bookmarks', 'safetyPlanItems']
          && isRaisedCounter(request.resource.data);
      }

      match /registrations/{registrationId} {
        function isValidThoughtRecord(record) {
          return hasExactKeys(record, ['evidenceFor', 'evidenceAgainst', 'balancedThought', 'moodAfter'])
            && isString(record.evidenceFor, 0, 2000)
            && isString(record.evidenceAgainst, 0, 2000)
            && isString(record.balancedThought, 0, 2000)
            && (record.moodAfter == null || isInteger(record.moodAfter, 1, 10));
        }

        function isValidRegistration(data) {
          return isRecord(data, [
              'clientId', 'type', 'mood', 'feelings', 'text', 'situation', 'occurredAt',
              'utcOffsetMinutes', 'updatedAt', 'isPrivate', 'conflictOfId', 'thoughtRecord'
            ])
            && data.clientId == userId
            && data.type in ['thought', 'feeling', 'interaction', 'behaviour']
            && isInteger(data.mood, 1, 10)
            && isList(data.feelings, 0, 20)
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

      match /tasks/{taskId} {
        function isValidSchedule(data) {
          return (data.dueDate == null || isDate(data.dueDate))
            && (data.dueTime == null || isTime(data.dueTime))
            && data.repeat in ['none', 'daily', 'weekly']
            && (data.dueDate != null || (data.dueTime == null && data.repeat == 'none'));
        }

        function isValidTask(data) {
          return isRecord(data, [
              'ownerId', 'assignedBy', 'seriesId', 'title', 'dueDate', 'dueTime', 'repeat',
              'status', 'completedAt', 'steps', 'isHidden', 'updatedAt'
            ])
            && data.ownerId == userId
            && isString(data.title, 1, 200)
            && isValidSchedule(data)
            && data.status in ['open', 'done']
            && (data.completedAt == null || isInstant(data.completedAt))
            && isList(data.steps, 0, 50)
            && data.isHidden is bool
            && isInstant(data.updatedAt);
        }

        function canWriteTask(data) {
          return canPush(data, 'tasks', taskId)
            && isString(data.seriesId, 1, 128)
            && (isTombstone(data, ['assignedBy', 'seriesId']) || isValidTask(data));
        }

        // Only `assignTask` starts an assigned series. Its repeats have the ids
        // `${seriesId}_1`, `${seriesId}_2` and so on. Each series costs a look-up;
        // a push that exceeds the limit is denied, and sent again task by task.
        function continuesAssignedSeries(data) {
          let firstTaskPath = /databases/$(database)/documents/users/$(userId)/tasks/$(data.seriesId);
          return taskId.replace('_[1-9][0-9]*$', '') == data.seriesId
            && get(firstTaskPath).data.assignedBy == data.assignedBy;
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.assignedBy == request.auth.uid
          && isActiveTherapistOf(userId);
        allow create: if canWriteTask(request.resource.data)
          && (request.resource.data.assignedBy == null || continuesAssignedSeries(request.resource.data));
        allow update: if canWriteTask(request.resource.data)
          && request.resource.data.assignedBy == resource.data.assignedBy
          && request.resource.data.seriesId == resource.data.seriesId;
      }

      match /bookmarks/{articleId} {
        function isValidBookmark(data) {
          return isRecord(data, ['userId', 'articleId', 'savedAt'])
            && data.userId == userId
            && data.articleId == articleId
            && isInstant(data.savedAt);
        }

        allow read: if isCaller(userId);
        allow create, update: if canPush(request.resource.data, 'bookmarks', articleId)
          && (isTombstone(request.resource.data, []) || isValidBookmark(request.resource.data));
      }

      match /safetyPlanItems/{itemId} {
        function isValidSafetyPlanItem(data) {
          return isRecord(data, [
              'ownerId', 'section', 'text', 'phone', 'sharedWithTherapistId', 'createdAt', 'updatedAt'
            ])
            && data.ownerId == userId
            && data.section in ['warningSigns', 'copingStrategies', 'contacts', 'safeSurroundings', 'reasonsToLive']
            && isString(data.text, 1, 500)
            && isOptionalString(data.phone, 32)
            && isOptionalString(data.sharedWithTherapistId, 128)
            && isInstant(data.createdAt)
            && isInstant(data.updatedAt);
        }

        allow read: if isCaller(userId);
        allow read: if resource.data.sharedWithTherapistId == request.auth.uid
          && isActiveTherapistOf(userId);
        allow create, update: if canPush(request.resource.data, 'safetyPlanItems', itemId)
          && (isTombstone(request.resource.data, []) || isValidSafetyPlanItem(request.resource.data));
      }
    }

    match /therapistProfiles/{therapistId} {
      allow get: if isCaller(therapistId);
      allow get: if hasActiveAccount()
        && getUser(request.auth.uid).activeTherapistId == therapistId;
      allow update: if isCaller(therapistId)
        && changesOnly(['availabilityNote'])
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

        function isValidMessage(data) {
          return hasExactKeys(data, ['id', 'connectionId', 'senderId', 'body', 'attachmentId', 'sentAt'])
            && data.id == messageId
            && data.connectionId == connectionId
            && data.senderId == request.auth.uid
            && (data.body != null || data.attachmentId != null)
            && (data.body == null || isString(data.body, 1, 5000))
            && (data.attachmentId == null || isOwnCompleteUpload(data.attachmentId))
            && data.sentAt == request.time;
        }

        allow read: if canReadChat();
        allow create: if canWriteChat() && isValidMessage(request.resource.data);
      }

      match /readReceipts/{readerId} {
        allow read: if canReadChat();
        allow create, update: if canWriteChat()
          && readerId == request.auth.uid
          && hasExactKeys(request.resource.data, ['readAt'])
          && request.resource.data.readAt <= request.time;
      }

      // A file of up to 20 MiB, stored in chunks of 512 KiB.
      match /attachments/{attachmentId} {
        function isSupportedType(kind, mime) {
          return (kind == 'image' && mime in ['image/jpeg', 'image/png', 'image/gif', 'image/webp'])
            || (kind == 'file' && mime == 'application/pdf');
        }

        function isValidAttachment(data) {
          return hasExactKeys(data, [
              'id', 'ownerId', 'kind', 'mime', 'sizeBytes', 'fileName', 'storagePath',
              'chunkCount', 'hasMessage', 'createdAt'
            ])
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
        // Deleting an absent attachment succeeds, so that a removal can be repeated.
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
            && hasExactKeys(request.resource.data, ['data'])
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
          && isString(data.agenda, 0, 2000)
          && isOptionalString(data.videoUrl, 500)
          && (data.videoUrl == null || data.videoUrl.matches('(?i)https://\\S+'));
      }

      function isValidNewSession(data) {
        return hasExactKeys(data, [
            'id', 'connectionId', 'clientId', 'therapistId', 'activeTherapistId', 'scheduledAt',
            'status', 'agenda', 'videoUrl', 'startedAt', 'endedAt'
          ])
          && data.id == sessionId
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
          && changesOnly(['scheduledAt', 'agenda', 'videoUrl'])
          && hasValidDetails(request.resource.data);
      }

      function isTransition(fromStatus, toStatus, timestampKey) {
        return resource.data.status == fromStatus
          && request.resource.data.status == toStatus
          && request.resource.data[timestampKey] == request.time
          && changesOnly(['status', timestampKey]);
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
      // A create-unless-exists transaction first reads the absent document.
      allow get: if resource == null && hasActiveAccount();
      allow create: if canManageSession(request.resource.data)
        && isValidNewSession(request.resource.data);
      allow update: if canManageSession(resource.data)
        && (isEditBeforeStart()
          || isTransition('scheduled', 'live', 'startedAt')
          || isTransition('live', 'ended', 'endedAt'));
      allow delete: if canManageSession(resource.data)
        && resource.data.status == 'scheduled';

      match /notes/{noteId} {
        function canWriteNote(data) {
          return canWriteAsAuthor(data, ['live']);
        }

        function isValidNote(data) {
          return hasExactKeys(data, ['id', 'authorId', 'text', 'createdAt', 'updatedAt'])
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
          return hasExactKeys(data, ['id', 'authorId', 'text', 'createdAt'])
            && data.id == topicId
            && isString(data.text, 1, 500);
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

    // ---- Library and helpdesk

    match /articles/{articleId} {
      allow read: if hasActiveAccount();
    }

    match /syncCounters/{collectionName} {
      allow read: if hasActiveAccount();
    }

    match /helpTickets/{ticketId} {
      function isValidHelpTicket(data) {
        return hasExactKeys(data, ['id', 'userId', 'subject', 'message', 'status', 'createdAt'])
          && data.id == ticketId
          && isString(data.subject, 1, 120)
          && isString(data.message, 1, 5000)
          && data.status == 'open'
          && data.createdAt == request.time;
      }

      allow read: if isCaller(resource.data.userId);
      // A create-unless-exists transaction first reads the absent document.
      allow get: if resource == null && hasActiveAccount();
      allow create: if isCaller(request.resource.data.userId)
        && isValidHelpTicket(request.resource.data);
    }
  }
}
