rules_version = '2';

// Each rule reads the channel document at most once: the lookup is billed, and
// it is on the path of every message.
service cloud.firestore {
  match /databases/{database}/documents {
    match /channels/{channelId} {
      function getChannel() {
        return get(/databases/$(database)/documents/channels/$(channelId)).data;
      }

      function isSignedIn() {
        return request.auth != null;
      }

      function isCaller(uid) {
        return isSignedIn() && request.auth.uid == uid;
      }

      function isMember(channel) {
        return isCaller(channel.sharerId) || isCaller(channel.receiverId);
      }

      function isLinkedMember(channel) {
        return isMember(channel) && channel.state != 'unlinked';
      }

      function hasExactKeys(data, keys) {
        return data.keys().toSet() == keys.toSet();
      }

      function isPositiveInteger(value) {
        return value is int && value > 0;
      }

      function isBoundedString(value, maxLength) {
        return value is string && value.size() > 0 && value.size() <= maxLength;
      }

      function hasValidSealedFields(data) {
        return isPositiveInteger(data.v)
          && isPositiveInteger(data.seq)
          && data.nonce is string
          && data.nonce.matches('[A-Za-z0-9+/]{32}')
          && isBoundedString(data.ciphertext, 131072);
      }

      // A missing channel is readable, so that a client can tell a purged link
      // from a denied request. Only the server writes or lists channels.
      allow get: if isSignedIn() && (resource == null || isMember(resource.data));

      match /envelopes/{envelopeId} {
        function isSharerType(type) {
          return type in ['sms_in', 'status', 'sim_list', 'pause'];
        }

        // False for `unlink`, which either member sends and the server deletes.
        function isSender(channel, type) {
          return (isSharerType(type) && isCaller(channel.sharerId))
            || (type == 'reply' && isCaller(channel.receiverId));
        }

        function isValidEnvelope(data) {
          return hasExactKeys(data, ['v', 'type', 'linkId', 'seq', 'nonce', 'ciphertext', 'createdAt'])
            && hasValidSealedFields(data)
            && data.createdAt == request.time;
        }

        function canSend(channel, data) {
          return isSender(channel, data.type)
            && data.linkId == channel.linkId
            && (channel.state == 'active'
              || (channel.state == 'paused' && isSharerType(data.type)));
        }

        // A sharer that withdraws its code may not know the linkId yet.
        function canUnlink(channel, data) {
          return isMember(channel)
            && (data.linkId == null || (data.linkId is string && data.linkId.size() == 36));
        }

        allow read: if isSignedIn() && isMember(getChannel());

        allow create: if isSignedIn()
          && isValidEnvelope(request.resource.data)
          && (request.resource.data.type == 'unlink'
            ? canUnlink(getChannel(), request.resource.data)
            : canSend(getChannel(), request.resource.data));

        // Deleting an envelope that the purge has removed succeeds.
        allow delete: if isSignedIn()
          && (resource == null || isSender(getChannel(), resource.data.type));
      }

      match /presence/{uid} {
        function isValidPresence(data) {
          return hasExactKeys(data, ['v', 'seq', 'nonce', 'ciphertext', 'lastSeenAt'])
            && hasValidSealedFields(data)
            && data.lastSeenAt == request.time;
        }

        allow get: if isSignedIn() && isMember(getChannel());

        allow create, update: if isCaller(uid)
          && isValidPresence(request.resource.data)
          && isLinkedMember(getChannel());
      }

      match /pushTokens/{uid} {
        allow create, update: if isCaller(uid)
          && hasExactKeys(request.resource.data, ['token'])
          && isBoundedString(request.resource.data.token, 4096)
          && isLinkedMember(getChannel());

        allow delete: if isCaller(uid);
      }
    }
  }
}
