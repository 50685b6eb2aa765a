rules_version = '2';

// Whatever is not allowed here is denied. A client writes only documents that it owns, with their
// permitted fields listed. Everything else is written by the server. docs/data.md has the table.
service cloud.firestore {
  match /databases/{database}/documents {
    function me() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function ride(rideId) {
      return get(/databases/$(database)/documents/rides/$(rideId)).data;
    }

    function isMe(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // A deleted user's token works for another hour, so the user's document decides.
    function isActive() {
      return request.auth != null && me().standing == 'active';
    }

    // A suspended user keeps what is needed to finish a ride and to use SOS.
    function hasAccount() {
      return request.auth != null && me().standing in ['active', 'suspended'];
    }

    function mayUse(aRide) {
      return isActive() || (hasAccount() && aRide.startedAt != null);
    }

    function isMemberOf(rideId) {
      return mayUse(ride(rideId)) && request.auth.uid in ride(rideId).memberIds;
    }

    function isTravellingOn(rideId) {
      return hasAccount() && request.auth.uid in ride(rideId).travellerIds;
    }

    function hasExactly(map, fields) {
      return map.keys().hasOnly(fields) && map.keys().hasAll(fields);
    }

    // Refuses what domain/typed-text.ts takes out: line breaks, and the marks that hide or reverse text.
    function isLine(text, shortest, longest) {
      return text is string && text.trim().size() >= shortest && text.size() <= longest
        && text.matches('[^\\p{Cc}\\p{Zl}\\p{Zp}]*')
        && text.matches('[^\\x{AD}\\x{200B}\\x{200E}\\x{200F}\\x{202A}-\\x{202E}\\x{2060}-\\x{2069}\\x{FEFF}]*');
    }

    // The shape that callables accept, so that whatever is written here can be named in a call.
    function isId(id) {
      return id.matches('[A-Za-z0-9-]{1,64}');
    }

    function isPoint(data) {
      return data.lat is number && data.lat >= -90 && data.lat <= 90
        && data.lng is number && data.lng >= -180 && data.lng <= 180;
    }

    match /users/{userId} {
      function isChoices(choices) {
        return hasExactly(choices, ['rides', 'reminders', 'account'])
          && choices.rides is bool && choices.reminders is bool && choices.account is bool;
      }

      function isWallet(wallet) {
        return hasExactly(wallet, ['provider', 'number'])
          && wallet.provider in ['bkash', 'nagad', 'rocket']
          && wallet.number.matches(wallet.provider == 'rocket' ? '01[0-9]{10}' : '01[0-9]{9}');
      }

      function isProfileEdit(user) {
        return user.diff(resource.data).affectedKeys().hasOnly(['name', 'locale', 'notifications', 'wallet'])
          && (user.name == resource.data.name || isLine(user.name, 2, 40))
          && user.locale in ['en', 'bn']
          && isChoices(user.notifications)
          && (user.wallet == null || isWallet(user.wallet));
      }

      // Needs no account, so that a phone can learn that its account is gone.
      allow get: if isMe(userId);
      allow update: if isMe(userId) && isActive() && isProfileEdit(request.resource.data);

      match /contacts/{contactId} {
        function isContact(contact) {
          return hasExactly(contact, ['id', 'userId', 'name', 'phone', 'isTrusted'])
            && contactId in ['1', '2', '3', '4', '5']
            && contact.id == contactId
            && contact.userId == userId
            && isLine(contact.name, 1, 40)
            && contact.phone.matches('[+][1-9][0-9]{7,14}')
            && contact.phone != me().phone
            && contact.isTrusted is bool;
        }

        allow read, delete: if isMe(userId) && hasAccount();
        allow create, update: if isMe(userId) && hasAccount() && isContact(request.resource.data);
      }

      match /savedPlaces/{placeId} {
        function isSavedPlace(place) {
          return hasExactly(place, ['id', 'name', 'label', 'lat', 'lng'])
            && placeId in ['home', 'work', '1', '2', '3', '4', '5', '6', '7', '8']
            && place.id == placeId
            && isLine(place.name, 0, 80)
            && isLine(place.label, 1, 80)
            && isPoint(place);
        }

        allow read, delete: if isMe(userId) && isActive();
        allow create, update: if isMe(userId) && isActive() && isSavedPlace(request.resource.data);
      }

      match /blocks/{blockedId} {
        function isBlock(block) {
          return hasExactly(block, ['riderIds', 'name', 'createdAt'])
            && isId(blockedId) && blockedId != userId
            && block.riderIds == [userId, blockedId]
            && isLine(block.name, 1, 40)
            && block.createdAt is int;
        }

        allow read, delete: if isMe(userId) && isActive();
        allow create, update: if isMe(userId) && isActive() && isBlock(request.resource.data);
      }

      match /notices/{noticeId} {
        allow read: if isMe(userId) && hasAccount();
        allow update: if isMe(userId) && hasAccount()
          && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['isRead'])
          && request.resource.data.isRead == true;
      }

      match /rideSummaries/{rideId} {
        allow read: if isMe(userId) && hasAccount();
      }
    }

    match /selfies/{userId} {
      allow get: if isMe(userId) && isActive();
    }

    match /rides/{rideId} {
      allow get: if mayUse(resource.data) && (
        isMe(resource.data.hostId)
        || exists(/databases/$(database)/documents/rides/$(rideId)/seats/$(request.auth.uid))
      );

      match /seats/{riderId} {
        allow get: if isMe(riderId) && mayUse(ride(rideId));
        allow read: if isMe(ride(rideId).hostId) && mayUse(ride(rideId));
      }

      match /meeting/details {
        allow get: if isMemberOf(rideId);
      }
    }

    match /messages/{messageId} {
      function isMessage(message) {
        return hasExactly(message, ['id', 'rideId', 'senderId', 'body', 'sentAt'])
          && isId(messageId) && message.id == messageId
          && isMe(message.senderId)
          && message.body is string && message.body.trim().size() >= 1 && message.body.size() <= 500
          && message.sentAt == request.time;
      }

      // A suspended user may write while finishing a ride, and not to the people of past ones.
      function mayWriteTo(rideId) {
        return isMemberOf(rideId) && (isActive() || isTravellingOn(rideId));
      }

      allow read: if isMemberOf(resource.data.rideId);
      allow create: if isMessage(request.resource.data) && mayWriteTo(request.resource.data.rideId);
    }

    match /pings/{pingId} {
      // A phone's clock may run five minutes fast. Any more, and a stale ping would pass for fresh.
      function isPing(ping) {
        return hasExactly(ping, ['rideId', 'userId', 'lat', 'lng', 'at'])
          && isMe(ping.userId)
          && pingId == ping.rideId + '_' + ping.userId
          && isPoint(ping)
          && ping.at is int && ping.at <= request.time.toMillis() + 5 * 60 * 1000
          && isTravellingOn(ping.rideId);
      }

      allow read: if isTravellingOn(resource.data.rideId);
      allow create: if isPing(request.resource.data);
      // A ping that arrives late must not replace a newer one.
      allow update: if isPing(request.resource.data) && request.resource.data.at >= resource.data.at;
    }

    match /sosEvents/{eventId} {
      allow read: if isMe(resource.data.riderId) && hasAccount();
    }

    match /ratings/{ratingId} {
      allow read: if isMe(resource.data.fromId) && isActive();
    }

    match /alerts/{alertId} {
      allow read, delete: if isMe(resource.data.userId) && isActive();
    }

    match /helpArticles/{articleId} {
      allow read: if true;
    }
  }
}
