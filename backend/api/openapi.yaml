# Code generated from source/*.yaml by go generate. DO NOT EDIT.
openapi: 3.0.3
info:
  title: Kinstay API
  version: 1.0.0
  description: >-
    A failure is an `Error` with one of these statuses: 401 no session, 403 missing role, 404 absent or in another group, 409 stale edit, 413 too large, 422 rule or validation, 429 rate limit, 503 a service that the server depends on is unavailable.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database.
      security: []
      responses:
        '204':
          description: The server is healthy.
        default:
          $ref: '#/components/responses/Failure'
  /me:
    get:
      operationId: getCurrentUser
      summary: Read the caller's profile.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCurrentUser
      summary: Change the caller's display name.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [displayName]
              properties:
                displayName:
                  $ref: '#/components/schemas/Name'
      responses:
        '200':
          description: The updated profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteAccount
      summary: Delete the caller's account, and any group that has no other member.
      description: Fails with `last_admin` when a group's other members would have no admin.
      responses:
        '204':
          description: The account is deleted and its sessions are revoked.
        default:
          $ref: '#/components/responses/Failure'
  /me/deletion-preview:
    get:
      operationId: previewAccountDeletion
      summary: Describe what `deleteAccount` would do, or fail as it would.
      responses:
        '200':
          description: What the deletion would do.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountDeletionPreview'
        default:
          $ref: '#/components/responses/Failure'
  /me/avatar:
    put:
      operationId: setAvatar
      summary: Make an upload the caller's avatar, deleting the previous one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [storageKey]
              properties:
                storageKey:
                  $ref: '#/components/schemas/StorageKey'
      responses:
        '204':
          description: The avatar is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: removeAvatar
      summary: Delete the caller's avatar.
      responses:
        '204':
          description: The caller has no avatar.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeMember
      summary: Remove a member (admin) or leave (anyone), cancelling the member's future bookings.
      responses:
        '200':
          description: The member is removed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberRemoval'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/members/{userId}/removal-preview:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: previewMemberRemoval
      summary: Answer as `removeMember` would, `last_admin` included, without changing anything.
      responses:
        '200':
          description: What the removal would do.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberRemoval'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/albums:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listAlbums
      summary: List a group's albums by year, newest first.
      responses:
        '200':
          description: The albums.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Album'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createAlbum
      summary: Create an empty album.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumInput'
      responses:
        '201':
          description: The new album.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
        default:
          $ref: '#/components/responses/Failure'
  /albums/{albumId}:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    get:
      operationId: getAlbum
      summary: Read an album.
      responses:
        '200':
          description: The album.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Album'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateAlbum
      summary: Change an album's title and year (its creator or an admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlbumInput'
      responses:
        '204':
          description: The album is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteAlbum
      summary: Delete an album and its photos (an admin, or its creator if every photo is theirs).
      responses:
        '204':
          description: The album is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /albums/{albumId}/photos:
    parameters:
      - $ref: '#/components/parameters/AlbumId'
    get:
      operationId: listPhotos
      summary: List the photos of an album that the caller can see, most recently added first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of photos.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: addPhoto
      summary: Add an upload to an album. Repeating the request returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoInput'
      responses:
        '201':
          description: The photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
        default:
          $ref: '#/components/responses/Failure'
  /photos/{photoId}:
    parameters:
      - $ref: '#/components/parameters/PhotoId'
    get:
      operationId: getPhoto
      summary: Read a photo.
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePhoto
      summary: Delete a photo (its uploader or an admin).
      responses:
        '204':
          description: The photo is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /auth/request:
    post:
      operationId: requestSignIn
      summary: Email a one-time code and link. The answer is the same for known and unknown addresses.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email:
                  $ref: '#/components/schemas/EmailAddress'
                inviteToken:
                  $ref: '#/components/schemas/Token'
      responses:
        '204':
          description: The email was sent.
        default:
          $ref: '#/components/responses/Failure'
  /auth/verify:
    post:
      operationId: verifySignIn
      summary: Exchange `email` and `code`, or the emailed link's `token`, for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                email:
                  $ref: '#/components/schemas/EmailAddress'
                code:
                  type: string
                  maxLength: 100
                token:
                  $ref: '#/components/schemas/Token'
                inviteToken:
                  $ref: '#/components/schemas/Token'
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/Failure'
  /auth/session:
    delete:
      operationId: signOut
      summary: Revoke the caller's session and close its sockets.
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/posts:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listPosts
      summary: List the posts of a group, or of its community, newest first.
      parameters:
        - name: audience
          in: query
          description: '`family` when absent.'
          schema: {$ref: '#/components/schemas/Audience'}
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of posts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createPost
      summary: Write a post. Repeating the request with the same `id` returns the first result, or 409 if `audience` differs.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostCreation'
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Failure'
  /posts/{postId}:
    parameters:
      - {name: postId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    get:
      operationId: getPost
      summary: Read a post.
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updatePost
      summary: Replace a post's text and photos (its author).
      description: The audience is fixed, because the comments were written for it.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
      responses:
        '204':
          description: The post is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePost
      summary: Delete a post with its photos and comments (its author).
      responses:
        '204':
          description: The post is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/bookings:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBookings
      summary: List confirmed bookings by check-in.
      description: >-
        Includes each booking that has a day, its check-out day included, from `from` through `to`. The range is at most two years.
      parameters:
        - {name: from, in: query, required: true, schema: {$ref: '#/components/schemas/QueryDate'}}
        - {name: to, in: query, required: true, schema: {$ref: '#/components/schemas/QueryDate'}}
      responses:
        '200':
          description: The bookings.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createBooking
      summary: Create a booking. Repeating the request with the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingCreation'
      responses:
        '201':
          description: The confirmed booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/booking-quotes:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    post:
      operationId: quoteBooking
      summary: Run the checks of a save without storing anything.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingQuoteInput'
      responses:
        '200':
          description: The result of the checks.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingQuote'
        default:
          $ref: '#/components/responses/Failure'
  /bookings/{bookingId}:
    parameters:
      - {name: bookingId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    get:
      operationId: getBooking
      summary: Read a confirmed or cancelled booking.
      responses:
        '200':
          description: The booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateBooking
      summary: Replace a booking's details (its owner or an admin). A stale `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingUpdate'
      responses:
        '200':
          description: The updated booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: cancelBooking
      summary: Cancel a booking (an admin, or its owner through the check-in day).
      responses:
        '200':
          description: The cancelled booking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Booking'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/booking-rules:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBookingRules
      summary: List the booking rules of all of a group's properties, by season start.
      responses:
        '200':
          description: The rules.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/BookingRule'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/booking-rules:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createBookingRule
      summary: Add a booking rule (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRuleInput'
      responses:
        '201':
          description: The new rule.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingRule'
        default:
          $ref: '#/components/responses/Failure'
  /booking-rules/{ruleId}:
    parameters:
      - {name: ruleId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    get:
      operationId: getBookingRule
      summary: Read a booking rule with the nights that each person holds in its season.
      responses:
        '200':
          description: The rule.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingRuleDetail'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: updateBookingRule
      summary: Replace a booking rule (admin, or admin of the property). A stale `version` gets 409.
      description: Existing bookings stay as they are, even those that the new rule would refuse.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRuleUpdate'
      responses:
        '200':
          description: The updated rule.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingRule'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteBookingRule
      summary: Delete a booking rule and keep its bookings (admin, or admin of the property).
      responses:
        '204':
          description: The rule is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/calendar-feed:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getCalendarFeed
      summary: Read the address of the caller's personal feed of the group's bookings.
      responses:
        '200':
          description: The feed, whose address stays the same until it is regenerated.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: regenerateCalendarFeed
      summary: Give the caller's feed a new secret, which ends the old address.
      responses:
        '200':
          description: The feed at its new address.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarFeed'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/calendar-feed/events:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listCalendarEvents
      summary: List the feed's events from a year ago on, for a phone that cannot subscribe to it.
      responses:
        '200':
          description: The events by start date.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/CalendarEvent'
        default:
          $ref: '#/components/responses/Failure'
  /calendar-feeds/{secret}/kinstay.ics:
    parameters:
      - {name: secret, in: path, required: true, schema: {type: string}}
    get:
      operationId: downloadCalendarFeed
      summary: Read every confirmed booking of a group as iCalendar.
      description: A regenerated secret, or that of a removed member, gets 404.
      security: []
      responses:
        '200':
          description: The calendar.
          content:
            text/calendar; charset=utf-8:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
  /content/{targetType}/{targetId}/comments:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
    get:
      operationId: listComments
      summary: List the comments and replies on a post or photo, oldest first.
      parameters:
        - $ref: '#/components/parameters/PageCursor'
      responses:
        '200':
          description: One page of comments.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createComment
      summary: Comment on a post or photo. Repeating the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentCreation'
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
        default:
          $ref: '#/components/responses/Failure'
  /comments/{commentId}:
    parameters:
      - {name: commentId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    put:
      operationId: updateComment
      summary: Replace a comment's text (its author).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInput'
      responses:
        '204':
          description: The comment is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteComment
      summary: Delete a comment and keep its replies (its author).
      responses:
        '204':
          description: The comment is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/community:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getCommunity
      summary: Read the community that a group is in.
      responses:
        '200':
          description: '`community` is absent when the group is in none.'
          content:
            application/json:
              schema:
                type: object
                properties:
                  community:
                    $ref: '#/components/schemas/Community'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createCommunity
      summary: Start a community with this group as its first member (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommunityInput'
      responses:
        '204':
          description: The group is in the new community.
        default:
          $ref: '#/components/responses/Failure'
    patch:
      operationId: updateCommunity
      summary: Rename the group's community (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommunityInput'
      responses:
        '204':
          description: The community is renamed.
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: joinCommunity
      summary: Join the community of an invite (admin). A group is in at most one.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token]
              properties:
                token:
                  $ref: '#/components/schemas/Token'
      responses:
        '204':
          description: The group is in the community.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: leaveCommunity
      summary: Leave the community (admin). The group's community posts become family posts.
      responses:
        '204':
          description: The group is in no community.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/community/invite:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    put:
      operationId: createCommunityInvite
      summary: Create a link that lets other groups join for 7 days, replacing the last one (admin).
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityInvite'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: revokeCommunityInvite
      summary: Revoke the group's link to its community (admin).
      responses:
        '204':
          description: The link no longer works.
        default:
          $ref: '#/components/responses/Failure'
  /community-invites/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: previewCommunityInvite
      summary: Describe a community invite without using it. Fails with `invite_expired`.
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommunityInvitePreview'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/contacts:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listContacts
      summary: List the contacts of all of a group's properties, by name.
      responses:
        '200':
          description: The contacts.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Contact'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/contacts:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createContact
      summary: Add a contact (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
      responses:
        '201':
          description: The new contact.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contact'
        default:
          $ref: '#/components/responses/Failure'
  /contacts/{contactId}:
    parameters:
      - $ref: '#/components/parameters/ContactId'
    put:
      operationId: updateContact
      summary: Replace a contact's details (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactInput'
      responses:
        '204':
          description: The contact is updated.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteContact
      summary: Delete a contact and its visits (admin, or admin of the property).
      responses:
        '204':
          description: The contact is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /contacts/{contactId}/visits:
    parameters:
      - $ref: '#/components/parameters/ContactId'
    get:
      operationId: listVisits
      summary: List a contact's visits, latest first, 50 to a page.
      parameters:
        - name: cursor
          in: query
          description: The `nextCursor` of the previous page.
          schema: {type: string}
      responses:
        '200':
          description: One page of visits.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VisitPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createVisit
      summary: Record a visit (any member).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitInput'
      responses:
        '201':
          description: The new visit.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Visit'
        default:
          $ref: '#/components/responses/Failure'
  /visits/{visitId}:
    parameters:
      - {name: visitId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    put:
      operationId: updateVisit
      summary: Replace a visit's date and note (its author, an admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VisitInput'
      responses:
        '204':
          description: The visit is updated.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteVisit
      summary: Delete a visit (its author, an admin, or admin of the property).
      responses:
        '204':
          description: The visit is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /groups:
    get:
      operationId: listGroups
      summary: List the caller's groups by name.
      responses:
        '200':
          description: The groups.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Group'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createGroup
      summary: Create a group with the caller as its admin.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupInput'
      responses:
        '201':
          description: The new group.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    patch:
      operationId: updateGroup
      summary: Rename a group (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupInput'
      responses:
        '200':
          description: The renamed group.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Group'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/members:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listMembers
      summary: List a group's active members by name.
      responses:
        '200':
          description: The members.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Member'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/members/{userId}/roles:
    parameters:
      - $ref: '#/components/parameters/GroupId'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: setMemberRoles
      summary: Replace a member's roles (admin). Demoting the last admin fails with `last_admin`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemberRoles'
      responses:
        '204':
          description: The roles are saved.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/guides:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listGuides
      summary: List the guides of all of a group's properties with their steps, by kind and title.
      responses:
        '200':
          description: The guides.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/guides:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createGuide
      summary: Add a guide (admin, or admin of the property).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuideInput'
      responses:
        '201':
          description: The new guide.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Failure'
  /guides/{guideId}:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    put:
      operationId: updateGuide
      summary: Replace a guide (admin, or admin of the property). A stale `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuideUpdate'
      responses:
        '200':
          description: The updated guide, whose guest link stays the same.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Guide'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteGuide
      summary: Delete a guide with its photos and guest link (admin, or admin of the property).
      responses:
        '204':
          description: The guide is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /guides/{guideId}/guest-link:
    parameters:
      - $ref: '#/components/parameters/GuideId'
    get:
      operationId: getGuestLink
      summary: Read the address of a guide's guest page (admin, or admin of the property).
      responses:
        '200':
          description: The link, which stays the same until it is regenerated.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestLink'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: regenerateGuestLink
      summary: Give a guide a new public token (admin, or admin of the property).
      responses:
        '200':
          description: The new link. The old one no longer opens the guide or its photos.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestLink'
        default:
          $ref: '#/components/responses/Failure'
  /guest/{publicToken}:
    parameters:
      - $ref: '#/components/parameters/PublicToken'
    get:
      operationId: getGuestPage
      summary: Read one guide's title, steps and photos as a page without scripts.
      security: []
      responses:
        '200':
          description: The guide.
          content:
            text/html:
              schema:
                type: string
        '404':
          description: A page that explains that the link no longer works.
          content:
            text/html:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
  /guest/{publicToken}/photos/{key}:
    parameters:
      - $ref: '#/components/parameters/PublicToken'
      - {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/StorageKey'}}
    get:
      operationId: getGuestPhoto
      summary: Read the photo of one of that guide's steps.
      security: []
      parameters:
        - {name: size, in: query, schema: {$ref: '#/components/schemas/MediaSize'}}
      responses:
        '200':
          description: The photo, at full size by default.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/invites:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listInvites
      summary: List a group's pending invites, newest first (admin).
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Invite'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createInvite
      summary: Email an invite, or create a share link (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteInput'
      responses:
        '201':
          description: The new invite.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
        default:
          $ref: '#/components/responses/Failure'
  /invites/{inviteId}:
    parameters:
      - {name: inviteId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    delete:
      operationId: revokeInvite
      summary: Revoke an invite (admin).
      responses:
        '204':
          description: The invite is revoked.
        default:
          $ref: '#/components/responses/Failure'
  /invite-tokens/{token}:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    get:
      operationId: previewInvite
      summary: Describe an invite without using it. Fails with `invite_expired` or `invite_used`.
      security: []
      responses:
        '200':
          description: The invite.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InvitePreview'
        default:
          $ref: '#/components/responses/Failure'
  /invite-tokens/{token}/accept:
    parameters:
      - $ref: '#/components/parameters/InviteToken'
    post:
      operationId: acceptInvite
      summary: Join the invite's group. An active member keeps their roles.
      responses:
        '200':
          description: The caller is a member.
          content:
            application/json:
              schema:
                type: object
                required: [groupId]
                properties:
                  groupId:
                    $ref: '#/components/schemas/Id'
        default:
          $ref: '#/components/responses/Failure'
  /me/invites:
    get:
      operationId: listReceivedInvites
      summary: List the pending email invites to the caller's address, one per group.
      responses:
        '200':
          description: The invites.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/InvitePreview'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/balances:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listBalances
      summary: List members' balances by name.
      description: A former member is listed while a balance remains, or when `userId` names them.
      parameters:
        - $ref: '#/components/parameters/LedgerUserId'
      responses:
        '200':
          description: The members, and in `totals` the sum of their ledgers in each currency.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BalanceList'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/ledger-entries:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listLedgerEntries
      summary: List charges and payments, latest date first, 50 to a page.
      parameters:
        - $ref: '#/components/parameters/LedgerUserId'
        - {name: cursor, in: query, schema: {type: string}}
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerPage'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createLedgerEntry
      summary: Record a payment or a manual charge (financial admin).
      description: Repeating the request with the same `id` returns the first result.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LedgerEntryCreation'
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntry'
        default:
          $ref: '#/components/responses/Failure'
  /ledger-entries/{entryId}:
    parameters:
      - {name: entryId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    put:
      operationId: updateLedgerEntry
      summary: Correct an entry (financial admin). A booking's charge fails with `booking_charge`.
      description: A stale `version` fails with 409.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LedgerEntryUpdate'
      responses:
        '200':
          description: The corrected entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LedgerEntry'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteLedgerEntry
      summary: Delete an entry (financial admin). A booking's charge fails with `booking_charge`.
      responses:
        '204':
          description: The entry is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/ledger-years:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listLedgerYears
      summary: List the years that have entries, latest first (financial admin).
      responses:
        '200':
          description: The years.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: integer
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/ledger-export:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: exportLedger
      summary: Export a year's entries, earliest first (financial admin).
      parameters:
        - name: year
          in: query
          required: true
          schema: {type: integer, minimum: 1900, maximum: 2199}
        - name: decimalComma
          in: query
          description: >-
            Writes `12,50` and separates fields with semicolons, as a spreadsheet expects in a region with a decimal comma.
          schema: {type: boolean}
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema:
                type: string
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/payment-info:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: getPaymentInfo
      summary: Read the payment instructions, which are empty until they are set.
      responses:
        '200':
          description: The instructions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentInfo'
        default:
          $ref: '#/components/responses/Failure'
    put:
      operationId: setPaymentInfo
      summary: Replace the payment instructions (financial admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PaymentInfo'
      responses:
        '204':
          description: The instructions are saved.
        default:
          $ref: '#/components/responses/Failure'
  /media:
    post:
      operationId: uploadMedia
      summary: Store photos and return their storage keys, in order.
      description: >-
        Each file is a JPEG or PNG of at most 10 MB with a long edge of at most 2048 px. It is stored as an upright JPEG without metadata. An upload that is not attached to anything within a day is deleted.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [files]
              properties:
                files:
                  type: array
                  minItems: 1
                  maxItems: 20
                  items:
                    type: string
                    format: binary
      responses:
        '201':
          description: The uploads.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Upload'
        default:
          $ref: '#/components/responses/Failure'
  /media/{key}:
    parameters:
      - {name: key, in: path, required: true, schema: {$ref: '#/components/schemas/StorageKey'}}
    get:
      operationId: getMedia
      summary: Read a photo as its uploader, or as someone who can see what it is attached to.
      parameters:
        - {name: size, in: query, schema: {$ref: '#/components/schemas/MediaSize'}}
      responses:
        '200':
          description: The photo, at full size by default. It is privately cacheable.
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Failure'
  /content/{targetType}/{targetId}/reports:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
    post:
      operationId: createReport
      summary: Report someone else's content to the admins of its author's group.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInput'
      responses:
        '204':
          description: The content is reported and hidden from the caller.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/reports:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listReports
      summary: List a group's open reports, oldest first (admin).
      responses:
        '200':
          description: The reports.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Report'
        default:
          $ref: '#/components/responses/Failure'
  /reports/{reportId}:
    parameters:
      - {name: reportId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    patch:
      operationId: resolveReport
      summary: Close every open report on the same content (admin). `removed` hides it for everyone.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [status]
              properties:
                status:
                  $ref: '#/components/schemas/ReportResolution'
      responses:
        '204':
          description: The reports are closed.
        default:
          $ref: '#/components/responses/Failure'
  /blocks:
    get:
      operationId: listBlockedUsers
      summary: List the people whom the caller has blocked, by name.
      responses:
        '200':
          description: The blocked people.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/BlockedUser'
        default:
          $ref: '#/components/responses/Failure'
  /blocks/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: blockUser
      summary: Block a member of one of the caller's groups, or an author whom the caller can see.
      responses:
        '204':
          description: The person is blocked.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: unblockUser
      summary: Unblock a person.
      responses:
        '204':
          description: The person is not blocked.
        default:
          $ref: '#/components/responses/Failure'
  /me/notification-preferences:
    get:
      operationId: getNotificationSettings
      summary: Read the caller's preference for every event, and the properties that they follow.
      responses:
        '200':
          description: The settings, which apply in all of the caller's groups.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationSettings'
        default:
          $ref: '#/components/responses/Failure'
  /me/notification-preferences/{event}:
    parameters:
      - name: event
        in: path
        required: true
        schema: {$ref: '#/components/schemas/NotificationEvent'}
    put:
      operationId: setNotificationPreference
      summary: Choose the channels on which the caller receives an event.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationChannels'
      responses:
        '204':
          description: The preference is stored.
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/followed:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setPropertyFollowed
      summary: Choose whether the caller receives `newBooking` for other members' bookings here.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [followed]
              properties:
                followed:
                  type: boolean
      responses:
        '204':
          description: The choice is stored.
        default:
          $ref: '#/components/responses/Failure'
  /devices:
    post:
      operationId: registerDevice
      summary: Set the push token of the caller's session.
      description: >-
        The token replaces the session's earlier one, leaves any other session, and is deleted with the session.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Device'
      responses:
        '204':
          description: The device is registered.
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/properties:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listProperties
      summary: List a group's properties, archived ones included, oldest first.
      responses:
        '200':
          description: The properties.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Property'
        default:
          $ref: '#/components/responses/Failure'
    post:
      operationId: createProperty
      summary: Add a property (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PropertyInput'
      responses:
        '201':
          description: The new property.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: updateProperty
      summary: Replace a property's details (admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PropertyInput'
      responses:
        '200':
          description: The updated property.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Property'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteProperty
      summary: Delete a property without confirmed bookings (admin).
      responses:
        '204':
          description: The property is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/archived:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setPropertyArchived
      summary: Archive or restore a property (admin). It keeps its bookings and takes no new nights.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [archived]
              properties:
                archived:
                  type: boolean
      responses:
        '204':
          description: The state is saved.
        default:
          $ref: '#/components/responses/Failure'
  /currencies:
    get:
      operationId: listCurrencies
      summary: List the accepted currencies, the ten major ones first.
      responses:
        '200':
          description: The currency codes.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Currency'
        default:
          $ref: '#/components/responses/Failure'
  /groups/{groupId}/rates:
    parameters:
      - $ref: '#/components/parameters/GroupId'
    get:
      operationId: listRates
      summary: List the rate and extras of each property that has a rate.
      responses:
        '200':
          description: The rates.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      $ref: '#/components/schemas/Rate'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/rate:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    put:
      operationId: setRate
      summary: Set the rate for new bookings (financial admin).
      description: A change of currency applies to the property's extras too, and converts nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RateInput'
      responses:
        '204':
          description: The rate is saved.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteRate
      summary: Delete a rate and its extras (financial admin). Bookings keep their charges.
      responses:
        '204':
          description: The property has no rate.
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/extras:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    post:
      operationId: createExtra
      summary: Add one of at most 20 extras to a property that has a rate (financial admin).
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExtraInput'
      responses:
        '201':
          description: The new extra.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Extra'
        default:
          $ref: '#/components/responses/Failure'
  /extras/{extraId}:
    parameters:
      - {name: extraId, in: path, required: true, schema: {$ref: '#/components/schemas/Id'}}
    put:
      operationId: updateExtra
      summary: Replace an extra's details (financial admin). Bookings that have it keep their copy.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExtraInput'
      responses:
        '200':
          description: The updated extra.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Extra'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deleteExtra
      summary: Delete an extra (financial admin). Bookings that have it keep their copy.
      responses:
        '204':
          description: The extra is deleted.
        default:
          $ref: '#/components/responses/Failure'
  /content/{targetType}/{targetId}/reactions/{emoji}:
    parameters:
      - $ref: '#/components/parameters/TargetType'
      - $ref: '#/components/parameters/TargetId'
      - {name: emoji, in: path, required: true, schema: {$ref: '#/components/schemas/Emoji'}}
    put:
      operationId: addReaction
      summary: React to a post, photo or comment. Repeating it changes nothing.
      responses:
        '204':
          description: The reaction is stored.
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: removeReaction
      summary: Remove the caller's reaction. Repeating it changes nothing.
      responses:
        '204':
          description: The reaction is removed.
        default:
          $ref: '#/components/responses/Failure'
  /ws:
    get:
      operationId: openEventStream
      summary: Open a WebSocket that carries one JSON `RealtimeEvent` per message.
      description: >-
        Events are not replayed. The server closes the socket when the user's memberships change or events may have been lost, so a client reconnects and refetches after every close.
      security:
        - queryToken: []
      responses:
        '101':
          description: The socket is open.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RealtimeEvent'
        default:
          $ref: '#/components/responses/Failure'
  /properties/{propertyId}/weather:
    parameters:
      - $ref: '#/components/parameters/PropertyId'
    get:
      operationId: getWeather
      summary: Get a property's forecast, which the server caches for 30 minutes.
      description: >-
        Fails with 422 `location_missing` for a property without a location, and with 503 when the forecast source fails and no forecast is cached for the property's current location.
      responses:
        '200':
          description: The latest forecast.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Weather'
        default:
          $ref: '#/components/responses/Failure'
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
    queryToken:
      type: apiKey
      in: query
      name: token
  responses:
    Failure:
      description: The request failed and nothing was stored.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: A stable identifier such as `overlap`.
        message:
          type: string
          description: Text for the user.
        field:
          type: string
          description: The dot-separated path of the request field at fault.
    Id:
      type: string
      format: uuid
    Name:
      description: One line of text. The server trims it and collapses white space.
      type: string
      maxLength: 100
      pattern: '[^\p{Z}\p{C}]'
      x-format-message: This can’t be empty.
    Date:
      description: A date on the property's calendar.
      type: string
      format: date
      pattern: '^(19|20|21)\d\d-'
      x-format-message: Choose a date between 1900 and 2199.
      x-go-type: civil.Date
      x-go-type-import:
        path: cloud.google.com/go/civil
    QueryDate:
      description: A `Date` in a query string, which the Go generator cannot bind to its date type.
      type: string
      format: date
      pattern: '^(19|20|21)\d\d-'
      x-format-message: Choose a date between 1900 and 2199.
    LocalDateTime:
      description: A wall-clock time at the property, without an offset.
      type: string
      pattern: '^(19|20|21)\d\d-\d\d-\d\dT\d\d:\d\d$'
      example: '2027-03-01T09:00'
      x-format-message: Choose a date and time between 1900 and 2199.
    AccountDeletionPreview:
      type: object
      required: [cancelledBookingCount, deletedGroupNames]
      properties:
        cancelledBookingCount:
          type: integer
        deletedGroupNames:
          type: array
          items:
            type: string
    MemberRemoval:
      type: object
      required: [cancelledBookingCount]
      properties:
        cancelledBookingCount:
          type: integer
    AlbumInput:
      type: object
      required: [title, year]
      properties:
        title:
          $ref: '#/components/schemas/Name'
        year:
          type: integer
          minimum: 1850
          maximum: 2199
    Album:
      description: The count and the cover leave out photos that the caller cannot see.
      type: object
      required: [id, title, year, photoCount, canEdit, canDelete]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        title:
          type: string
        year:
          type: integer
        photoCount:
          type: integer
        coverKey:
          $ref: '#/components/schemas/StorageKey'
        canEdit:
          type: boolean
        canDelete:
          type: boolean
    PhotoInput:
      type: object
      required: [storageKey]
      properties:
        storageKey:
          $ref: '#/components/schemas/StorageKey'
        takenAt:
          $ref: '#/components/schemas/LocalDateTime'
    Photo:
      type: object
      required: [id, albumId, uploaderId, uploaderDisplayName, storageKey, width, height, createdAt, reactions, commentCount]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        albumId:
          $ref: '#/components/schemas/Id'
        uploaderId:
          $ref: '#/components/schemas/Id'
        uploaderDisplayName:
          type: string
        storageKey:
          $ref: '#/components/schemas/StorageKey'
        width:
          type: integer
        height:
          type: integer
        takenAt:
          $ref: '#/components/schemas/LocalDateTime'
        createdAt:
          type: string
          format: date-time
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        commentCount:
          type: integer
    PhotoPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        nextCursor:
          type: string
    EmailAddress:
      description: The server trims and lower-cases it.
      type: string
      maxLength: 254
    Token:
      description: The secret part of an emailed or shared link.
      type: string
      maxLength: 100
    SignInResult:
      type: object
      required: [token, user]
      description: With an `inviteToken`, either `joinedGroupId` or `inviteError` is present.
      properties:
        token:
          type: string
          description: The bearer token.
        user:
          $ref: '#/components/schemas/User'
        joinedGroupId:
          $ref: '#/components/schemas/Id'
        inviteError:
          $ref: '#/components/schemas/Error'
    User:
      type: object
      required: [id, email, displayName]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        email:
          type: string
        displayName:
          type: string
          description: Empty until the user has chosen one.
        avatarUrl:
          $ref: '#/components/schemas/AvatarUrl'
    Audience:
      type: string
      enum: [family, community]
    PostInput:
      description: A post needs text or a photo.
      type: object
      required: [body]
      properties:
        body:
          type: string
          maxLength: 5000
        photoKeys:
          type: array
          maxItems: 4
          items:
            $ref: '#/components/schemas/StorageKey'
    PostCreation:
      allOf:
        - $ref: '#/components/schemas/PostInput'
        - type: object
          required: [id, audience]
          properties:
            id: {$ref: '#/components/schemas/Id'}
            audience: {$ref: '#/components/schemas/Audience'}
    Post:
      type: object
      required: [id, audience, author, body, photoKeys, reactions, commentCount, edited, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        audience:
          $ref: '#/components/schemas/Audience'
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        photoKeys:
          type: array
          items:
            $ref: '#/components/schemas/StorageKey'
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        commentCount:
          type: integer
        edited:
          type: boolean
        createdAt:
          type: string
          format: date-time
    PostPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
    BookingInput:
      description: >-
        `userId` is the owner: by default the caller for a new booking, and unchanged for an edit. Only an admin names another member.
      type: object
      required: [propertyId, checkIn, checkOut, guests]
      properties:
        propertyId:
          $ref: '#/components/schemas/Id'
        userId:
          $ref: '#/components/schemas/Id'
        checkIn:
          $ref: '#/components/schemas/Date'
        checkOut:
          $ref: '#/components/schemas/Date'
        guests:
          type: integer
          minimum: 1
          maximum: 99
        note:
          type: string
          maxLength: 500
        extras:
          $ref: '#/components/schemas/ExtraSelection'
    BookingCreation:
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          required: [id]
          properties:
            id: {$ref: '#/components/schemas/Id'}
    BookingUpdate:
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          required: [version]
          properties:
            version: {type: integer, description: The version that the edit started from.}
    BookingQuoteInput:
      description: '`bookingId` makes it the quote for an edit of that booking.'
      allOf:
        - $ref: '#/components/schemas/BookingInput'
        - type: object
          properties:
            bookingId: {$ref: '#/components/schemas/Id'}
    BookingQuote:
      description: '`violation` is the 422 error that a save would get.'
      type: object
      properties:
        violation:
          $ref: '#/components/schemas/Error'
        estimate:
          $ref: '#/components/schemas/Estimate'
        seasons:
          type: array
          items:
            $ref: '#/components/schemas/SeasonUsage'
          x-go-type-skip-optional-pointer: true
    Booking:
      type: object
      required: [id, propertyId, userId, userDisplayName, checkIn, checkOut, guests, note, status, version]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        propertyId:
          $ref: '#/components/schemas/Id'
        userId:
          $ref: '#/components/schemas/Id'
        userDisplayName:
          type: string
        checkIn:
          $ref: '#/components/schemas/Date'
        checkOut:
          $ref: '#/components/schemas/Date'
        guests:
          type: integer
        note:
          type: string
        estimate:
          $ref: '#/components/schemas/Estimate'
        status:
          type: string
          enum: [confirmed, cancelled]
        version:
          type: integer
          description: Increases with every change.
    BookingRuleInput:
      description: >-
        The season is the nights from `seasonStart` through `seasonEnd`, at most 366, and overlaps no other season of the property. `pickingGroups` is in picking order. `openAllAt` is not before any window's end; a rule without picking groups may omit it and is then always open.
      type: object
      required: [name, seasonStart, seasonEnd, pickingGroups]
      properties:
        name:
          $ref: '#/components/schemas/Name'
        seasonStart:
          $ref: '#/components/schemas/Date'
        seasonEnd:
          $ref: '#/components/schemas/Date'
        maxNightsPerPerson:
          type: integer
          minimum: 1
          maximum: 366
        openAllAt:
          $ref: '#/components/schemas/LocalDateTime'
        pickingGroups:
          type: array
          maxItems: 50
          items:
            $ref: '#/components/schemas/PickingGroupInput'
    BookingRuleUpdate:
      allOf:
        - $ref: '#/components/schemas/BookingRuleInput'
        - type: object
          required: [version]
          properties:
            version: {type: integer, description: The version that the edit started from.}
    PickingGroupInput:
      description: >-
        The window includes `windowStart` and excludes `windowEnd`. With the `id` of one of the rule's picking groups it replaces that group, whose members are notified again only if the window starts later. Otherwise it is a new group with a new ID.
      type: object
      required: [name, memberIds, windowStart, windowEnd]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          $ref: '#/components/schemas/Name'
        memberIds:
          type: array
          maxItems: 200
          items:
            $ref: '#/components/schemas/Id'
        windowStart:
          $ref: '#/components/schemas/LocalDateTime'
        windowEnd:
          $ref: '#/components/schemas/LocalDateTime'
    BookingRule:
      type: object
      required: [id, propertyId, name, seasonStart, seasonEnd, openToAll, pickingGroups, version]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        propertyId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        seasonStart:
          $ref: '#/components/schemas/Date'
        seasonEnd:
          $ref: '#/components/schemas/Date'
        maxNightsPerPerson:
          type: integer
        openAllAt:
          $ref: '#/components/schemas/LocalDateTime'
        openToAll:
          type: boolean
          description: True when booking needs no window any more.
        pickingGroups:
          type: array
          items:
            $ref: '#/components/schemas/PickingGroup'
        version:
          type: integer
          description: Increases with every change.
    BookingRuleDetail:
      allOf:
        - $ref: '#/components/schemas/BookingRule'
        - type: object
          required: [memberNights]
          properties:
            memberNights:
              description: Those who hold nights in the season, former members included.
              type: array
              items: {$ref: '#/components/schemas/MemberNights'}
    PickingGroup:
      description: '`memberIds` can include people who have since left the group.'
      type: object
      required: [id, name, order, memberIds, windowStart, windowEnd, windowStatus]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        order:
          type: integer
          description: Starts at 1.
        memberIds:
          type: array
          items:
            $ref: '#/components/schemas/Id'
        windowStart:
          $ref: '#/components/schemas/LocalDateTime'
        windowEnd:
          $ref: '#/components/schemas/LocalDateTime'
        windowStatus:
          type: string
          enum: [upcoming, open, closed]
    MemberNights:
      type: object
      required: [userId, displayName, nightCount]
      properties:
        userId:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        nightCount:
          type: integer
    SeasonUsage:
      description: >-
        A season in which a quoted booking has nights. `nightCount` is all that its owner would hold there after the save.
      type: object
      required: [ruleId, name, nightCount]
      properties:
        ruleId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        nightCount:
          type: integer
        maxNightsPerPerson:
          type: integer
    CalendarFeed:
      type: object
      required: [url]
      properties:
        url:
          type: string
    CalendarEvent:
      description: An all-day event. `endDate` is exclusive, so it is the day after check-out.
      type: object
      required: [title, description, startDate, endDate]
      properties:
        title:
          type: string
        description:
          type: string
        startDate:
          $ref: '#/components/schemas/Date'
        endDate:
          $ref: '#/components/schemas/Date'
    CommentInput:
      type: object
      required: [body]
      properties:
        body:
          type: string
          maxLength: 2000
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Write a comment first.
    CommentCreation:
      description: A reply to a reply joins the thread of `parentId`.
      allOf:
        - $ref: '#/components/schemas/CommentInput'
        - type: object
          required: [id]
          properties:
            id: {$ref: '#/components/schemas/Id'}
            parentId: {$ref: '#/components/schemas/Id'}
    Comment:
      description: A reply's `parentId` is its thread's first comment, which may no longer be listed.
      type: object
      required: [id, author, body, reactions, edited, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        parentId:
          $ref: '#/components/schemas/Id'
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        edited:
          type: boolean
        createdAt:
          type: string
          format: date-time
    CommentPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
    CommunityInput:
      type: object
      required: [name]
      properties:
        name:
          $ref: '#/components/schemas/Name'
    Community:
      description: '`invite` is the group’s unexpired link, and only its admins receive it.'
      type: object
      required: [id, name, otherGroupNames]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        otherGroupNames:
          type: array
          items:
            type: string
        invite:
          $ref: '#/components/schemas/CommunityInvite'
    CommunityInvite:
      type: object
      required: [token, url, expiresAt]
      properties:
        token:
          type: string
        url:
          type: string
          description: 'The app address followed by `/community/{token}`.'
        expiresAt:
          type: string
          format: date-time
    CommunityInvitePreview:
      type: object
      required: [communityId, communityName, inviterGroupName]
      properties:
        communityId:
          $ref: '#/components/schemas/Id'
        communityName:
          type: string
        inviterGroupName:
          type: string
    ContactInput:
      type: object
      required: [name, trade, phone, notes]
      properties:
        name:
          $ref: '#/components/schemas/Name'
        trade:
          type: string
          maxLength: 100
        phone:
          description: Empty, or one number in any usual notation with an optional extension.
          type: string
          maxLength: 100
        notes:
          type: string
          maxLength: 2000
    Contact:
      type: object
      required: [id, propertyId, name, trade, phone, notes, recentVisits]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        propertyId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        trade:
          type: string
        phone:
          type: string
          description: As it was typed.
        phoneUri:
          type: string
          description: 'The `tel:` URI that dials a non-empty `phone`.'
        notes:
          type: string
        recentVisits:
          description: The first 10 of `listVisits`.
          type: array
          items:
            $ref: '#/components/schemas/Visit'
    VisitInput:
      description: "`date` is not after the property's current date."
      type: object
      required: [date, note]
      properties:
        date:
          $ref: '#/components/schemas/Date'
        note:
          type: string
          maxLength: 2000
    Visit:
      description: '`userId` and `displayName` are those of the person who recorded it.'
      type: object
      required: [id, contactId, date, userId, displayName, note]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        contactId:
          $ref: '#/components/schemas/Id'
        date:
          $ref: '#/components/schemas/Date'
        userId:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        note:
          type: string
    VisitPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Visit'
        nextCursor:
          type: string
    ContentType:
      description: >-
        Content is visible to its audience, a group or a community. It is left out of every response and event once an admin has removed it, and for a user who reported it or blocked its author.
      type: string
      enum: [post, photo, comment]
    Author:
      description: All that a linked group learns about a person.
      type: object
      required: [id, displayName, groupName]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        avatarUrl:
          $ref: '#/components/schemas/AvatarUrl'
        groupName:
          type: string
    Role:
      type: string
      enum: [admin, propertyAdmin, financialAdmin]
    GroupInput:
      type: object
      required: [name]
      properties:
        name:
          $ref: '#/components/schemas/Name'
    Group:
      description: A group with the caller's own roles in it.
      type: object
      required: [id, name, roles, propertyAdminOf]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        propertyAdminOf:
          type: array
          items:
            $ref: '#/components/schemas/Id'
    MemberRoles:
      description: The `propertyAdmin` role needs at least one property in `propertyAdminOf`.
      type: object
      required: [roles, propertyAdminOf]
      properties:
        roles:
          type: array
          maxItems: 3
          items:
            $ref: '#/components/schemas/Role'
        propertyAdminOf:
          type: array
          maxItems: 100
          items:
            $ref: '#/components/schemas/Id'
    Member:
      type: object
      required: [userId, displayName, email, roles, propertyAdminOf]
      properties:
        userId:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        avatarUrl:
          $ref: '#/components/schemas/AvatarUrl'
        email:
          type: string
        roles:
          type: array
          items:
            $ref: '#/components/schemas/Role'
        propertyAdminOf:
          type: array
          items:
            $ref: '#/components/schemas/Id'
    GuideKind:
      type: string
      enum: [checkin, checkout, open, close, storm, custom]
    GuideStep:
      description: >-
        The client generates `id`, which is unique within the guide and stays the same when the step is edited or moved.
      type: object
      required: [id, text]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        text:
          type: string
          maxLength: 1000
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Write what to do in this step.
        photoKey:
          $ref: '#/components/schemas/StorageKey'
    GuideInput:
      type: object
      required: [kind, title, steps]
      properties:
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          $ref: '#/components/schemas/Name'
        steps:
          description: In order.
          type: array
          minItems: 1
          maxItems: 100
          items:
            $ref: '#/components/schemas/GuideStep'
    GuideUpdate:
      allOf:
        - $ref: '#/components/schemas/GuideInput'
        - type: object
          required: [version]
          properties:
            version: {type: integer, description: The version that the edit started from.}
    Guide:
      type: object
      required: [id, propertyId, kind, title, steps, version]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        propertyId:
          $ref: '#/components/schemas/Id'
        kind:
          $ref: '#/components/schemas/GuideKind'
        title:
          type: string
        steps:
          type: array
          items:
            $ref: '#/components/schemas/GuideStep'
        version:
          type: integer
          description: Increases with every edit.
    GuestLink:
      type: object
      required: [url]
      properties:
        url:
          type: string
    InviteKind:
      type: string
      enum: [email, link]
    InviteInput:
      description: The `email` kind needs `email`.
      type: object
      required: [kind]
      properties:
        kind:
          $ref: '#/components/schemas/InviteKind'
        email:
          $ref: '#/components/schemas/EmailAddress'
        expiresInDays:
          type: integer
          minimum: 1
          maximum: 30
          description: 7 when absent.
    Invite:
      type: object
      required: [id, kind, token, url, expiresAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        kind:
          $ref: '#/components/schemas/InviteKind'
        email:
          type: string
        token:
          type: string
        url:
          type: string
          description: 'The app address followed by `/invite/{token}`.'
        expiresAt:
          type: string
          format: date-time
    InvitePreview:
      type: object
      required: [token, groupName, inviterName]
      properties:
        token:
          type: string
        groupName:
          type: string
        inviterName:
          type: string
        email:
          type: string
          description: The only address that can accept an email invite.
    Balance:
      description: '`amount` is `charged` minus `paid`, and is negative for credit.'
      type: object
      required: [currency, amount, charged, paid]
      properties:
        currency:
          $ref: '#/components/schemas/Currency'
        amount:
          $ref: '#/components/schemas/Amount'
        charged:
          $ref: '#/components/schemas/Amount'
        paid:
          $ref: '#/components/schemas/Amount'
    MemberBalances:
      description: '`balances` has one item for each currency in which the member has entries.'
      type: object
      required: [userId, displayName, isFormerMember, balances]
      properties:
        userId:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
        isFormerMember:
          type: boolean
        balances:
          type: array
          items:
            $ref: '#/components/schemas/Balance'
    BalanceList:
      type: object
      required: [items, totals]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MemberBalances'
        totals:
          type: array
          items:
            $ref: '#/components/schemas/Balance'
    LedgerEntryType:
      type: string
      enum: [charge, payment]
    LedgerEntryInput:
      description: '`userId` is a current or former member, and `amount` is more than zero.'
      type: object
      required: [userId, type, amount, currency, date]
      properties:
        userId:
          $ref: '#/components/schemas/Id'
        type:
          $ref: '#/components/schemas/LedgerEntryType'
        amount:
          $ref: '#/components/schemas/AmountInput'
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          $ref: '#/components/schemas/Date'
        note:
          type: string
          maxLength: 200
    LedgerEntryCreation:
      allOf:
        - $ref: '#/components/schemas/LedgerEntryInput'
        - type: object
          required: [id]
          properties:
            id: {$ref: '#/components/schemas/Id'}
    LedgerEntryUpdate:
      allOf:
        - $ref: '#/components/schemas/LedgerEntryInput'
        - type: object
          required: [version]
          properties:
            version: {type: integer, description: The version that the edit started from.}
    LedgerEntry:
      description: A booking's charge has `booking`, and is dated on its check-in day.
      type: object
      required: [id, userId, userDisplayName, type, amount, currency, date, note, version]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        userId:
          $ref: '#/components/schemas/Id'
        userDisplayName:
          type: string
        type:
          $ref: '#/components/schemas/LedgerEntryType'
        amount:
          $ref: '#/components/schemas/Amount'
        currency:
          $ref: '#/components/schemas/Currency'
        date:
          $ref: '#/components/schemas/Date'
        note:
          type: string
        version:
          type: integer
        booking:
          $ref: '#/components/schemas/ChargedBooking'
    ChargedBooking:
      type: object
      required: [id, propertyId, checkIn, checkOut]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        propertyId:
          $ref: '#/components/schemas/Id'
        checkIn:
          $ref: '#/components/schemas/Date'
        checkOut:
          $ref: '#/components/schemas/Date'
    LedgerPage:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LedgerEntry'
        nextCursor:
          type: string
    PaymentInfo:
      type: object
      required: [instructions]
      properties:
        instructions:
          type: string
          maxLength: 2000
    StorageKey:
      description: Identifies an upload. A newly attached key must be the caller's own upload.
      type: string
      format: uuid
    MediaSize:
      description: A thumbnail has a short edge of at most 480 px.
      type: string
      enum: [full, thumbnail]
    AvatarUrl:
      description: A path on this server. Reading it needs a session.
      type: string
      example: /media/7d3f5c0e-6a41-4b8e-9d57-2f0c1b9a8e64?size=thumbnail
    Upload:
      type: object
      required: [storageKey, width, height]
      properties:
        storageKey:
          $ref: '#/components/schemas/StorageKey'
        width:
          type: integer
        height:
          type: integer
    ReportInput:
      type: object
      required: [reason]
      properties:
        reason:
          type: string
          maxLength: 500
          pattern: '[^\p{Z}\p{C}]'
          x-format-message: Say what’s wrong, so that an admin can decide.
    ReportResolution:
      type: string
      enum: [kept, removed]
    Report:
      description: '`author`, `body` and `photoKeys` are those of the reported content.'
      type: object
      required: [id, targetType, author, body, photoKeys, reason, createdAt]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        targetType:
          $ref: '#/components/schemas/ContentType'
        author:
          $ref: '#/components/schemas/Author'
        body:
          type: string
        photoKeys:
          type: array
          items:
            $ref: '#/components/schemas/StorageKey'
        reason:
          type: string
        reporterName:
          type: string
          description: Absent for a reporter from another group, and when the caller is the `author`.
        createdAt:
          type: string
          format: date-time
    BlockedUser:
      type: object
      required: [id, displayName]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        displayName:
          type: string
    NotificationEvent:
      type: string
      enum: [newBooking, turnOpen, dayBefore, boardPost, comment]
    NotificationChannels:
      type: object
      required: [email, push]
      properties:
        email:
          type: boolean
        push:
          type: boolean
    NotificationPreference:
      allOf:
        - $ref: '#/components/schemas/NotificationChannels'
        - type: object
          required: [event]
          properties:
            event: {$ref: '#/components/schemas/NotificationEvent'}
    NotificationSettings:
      type: object
      required: [preferences, propertyIds, pushAvailable]
      properties:
        preferences:
          type: array
          items:
            $ref: '#/components/schemas/NotificationPreference'
        propertyIds:
          description: The properties that the caller follows.
          type: array
          items:
            $ref: '#/components/schemas/Id'
        pushAvailable:
          type: boolean
          description: False when the server has no push sender.
    Device:
      type: object
      required: [token, platform]
      properties:
        token:
          description: The APNs or FCM device token.
          type: string
          maxLength: 2000
          pattern: '^[!-~]+$'
        platform:
          type: string
          enum: [ios, android]
    PropertyInput:
      description: '`latitude` and `longitude` are both present or both absent.'
      type: object
      required: [name, color, timezone]
      properties:
        name:
          $ref: '#/components/schemas/Name'
        color:
          type: string
          pattern: '^#[0-9a-fA-F]{6}$'
          x-format-message: Choose a colour.
        timezone:
          type: string
          maxLength: 100
          description: An IANA time zone name.
        latitude:
          type: number
          format: double
          minimum: -90
          maximum: 90
        longitude:
          type: number
          format: double
          minimum: -180
          maximum: 180
    Property:
      type: object
      required: [id, groupId, name, color, timezone, currentDate, utcOffsetMinutes, archived, hasBookings]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        groupId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        color:
          type: string
        timezone:
          type: string
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        currentDate:
          $ref: '#/components/schemas/Date'
        utcOffsetMinutes:
          type: integer
          description: The current offset east of UTC, which tells a client when currentDate ends.
        archived:
          type: boolean
        hasBookings:
          type: boolean
          description: True when it can be archived but not deleted.
    Amount:
      description: An exact decimal with as many fraction digits as its currency has.
      type: string
      pattern: '^-?\d+(\.\d+)?$'
      example: '450.00'
    AmountInput:
      description: An exact decimal that is a whole number of its currency's minor unit.
      type: string
      pattern: '^\d{1,9}(\.\d{1,9})?$'
      example: '12.5'
      x-format-message: Enter an amount from 0 to 999,999,999.
    Currency:
      description: An ISO 4217 code.
      type: string
      pattern: '^[A-Z]{3}$'
      x-format-message: Choose a currency.
    RateInput:
      type: object
      required: [nightly, currency]
      properties:
        nightly:
          $ref: '#/components/schemas/AmountInput'
        currency:
          $ref: '#/components/schemas/Currency'
    Rate:
      type: object
      required: [propertyId, nightly, currency, extras]
      properties:
        propertyId:
          $ref: '#/components/schemas/Id'
        nightly:
          $ref: '#/components/schemas/Amount'
        currency:
          $ref: '#/components/schemas/Currency'
        extras:
          type: array
          items:
            $ref: '#/components/schemas/Extra'
    ExtraUnit:
      type: string
      enum: [perStay, perNight]
    ExtraInput:
      description: '`price` is in the currency of the rate.'
      type: object
      required: [name, price, unit]
      properties:
        name:
          $ref: '#/components/schemas/Name'
        price:
          $ref: '#/components/schemas/AmountInput'
        unit:
          $ref: '#/components/schemas/ExtraUnit'
    Extra:
      type: object
      required: [id, name, price, unit]
      properties:
        id:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        price:
          $ref: '#/components/schemas/Amount'
        unit:
          $ref: '#/components/schemas/ExtraUnit'
    ExtraSelection:
      description: Without it, an edit at the same property keeps the booking's extras.
      type: array
      maxItems: 100
      items:
        $ref: '#/components/schemas/ExtraQuantity'
    ExtraQuantity:
      type: object
      required: [extraId, qty]
      properties:
        extraId:
          $ref: '#/components/schemas/Id'
        qty:
          type: integer
          minimum: 1
          maximum: 99
    Estimate:
      description: >-
        The itemised cost of a booking, at the unit prices that it was made with. It is absent from lists, from a booking that is cancelled or has no price, and for a reader who is not the owner, an admin or a financial admin.
      type: object
      required: [amount, currency, nightCount, nightly, nightsAmount, extras]
      properties:
        amount:
          $ref: '#/components/schemas/Amount'
        currency:
          $ref: '#/components/schemas/Currency'
        nightCount:
          type: integer
        nightly:
          $ref: '#/components/schemas/Amount'
        nightsAmount:
          $ref: '#/components/schemas/Amount'
        extras:
          type: array
          items:
            $ref: '#/components/schemas/EstimateExtra'
    EstimateExtra:
      type: object
      required: [extraId, name, price, unit, qty, amount]
      properties:
        extraId:
          $ref: '#/components/schemas/Id'
        name:
          type: string
        price:
          $ref: '#/components/schemas/Amount'
        unit:
          $ref: '#/components/schemas/ExtraUnit'
        qty:
          type: integer
        amount:
          $ref: '#/components/schemas/Amount'
    Emoji:
      type: string
      enum: ["\U0001F44D", '❤️', "\U0001F602", "\U0001F62E", "\U0001F622", "\U0001F389"]
      x-enum-varnames: [ThumbsUp, Heart, Laughing, Surprised, Sad, Party]
    ReactionCount:
      description: An item's counts are listed in the order in which each emoji was first used.
      type: object
      required: [emoji, count, hasReacted]
      properties:
        emoji:
          $ref: '#/components/schemas/Emoji'
        count:
          type: integer
        hasReacted:
          type: boolean
          description: Whether `count` includes the caller.
    RealtimeEventType:
      type: string
      enum:
        - album.updated
        - booking.created
        - booking.updated
        - booking.cancelled
        - bookingRule.updated
        - comment.created
        - comment.updated
        - community.updated
        - contact.updated
        - group.updated
        - guide.updated
        - ledger.updated
        - member.updated
        - post.created
        - post.updated
        - property.updated
        - rate.updated
        - report.updated
        - turn.open
    RealtimeEvent:
      type: object
      required: [type, groupId]
      properties:
        type:
          $ref: '#/components/schemas/RealtimeEventType'
        groupId:
          $ref: '#/components/schemas/Id'
        bookingId:
          $ref: '#/components/schemas/Id'
        ruleId:
          $ref: '#/components/schemas/Id'
        targetId:
          $ref: '#/components/schemas/Id'
    Weather:
      description: A forecast, with the location and time zone for which it was fetched.
      type: object
      required: [latitude, longitude, timezone, utcOffsets, fetchedAt, isStale, forecast]
      properties:
        latitude:
          type: number
          format: double
        longitude:
          type: number
          format: double
        timezone:
          type: string
        utcOffsets:
          description: >-
            The offset at `fetchedAt`, then the next one if there is any. An offline client finds the current hour of the forecast with them.
          type: array
          minItems: 1
          items:
            $ref: '#/components/schemas/UtcOffset'
        fetchedAt:
          type: string
          format: date-time
        isStale:
          type: boolean
          description: True when the source failed to refresh it.
        forecast:
          $ref: '#/components/schemas/Forecast'
    UtcOffset:
      type: object
      required: [startsAt, minutes]
      properties:
        startsAt:
          type: string
          format: date-time
        minutes:
          type: integer
          description: Positive east of Greenwich.
    Forecast:
      description: >-
        The response that the server expects from `GET FORECAST_URL?latitude=&longitude=&timezone=`, within 3 seconds and 1 MB. Dates and times are local to `timezone`. An unknown value is omitted; the server reads `null` as omitted.
      type: object
      additionalProperties: false
      required: [days, hours]
      properties:
        days:
          description: In ascending order from today. The app shows seven.
          type: array
          minItems: 1
          maxItems: 16
          items:
            $ref: '#/components/schemas/ForecastDay'
        hours:
          description: In ascending order from the start of today. It may end before `days` does.
          type: array
          maxItems: 400
          items:
            $ref: '#/components/schemas/ForecastHour'
    ForecastDay:
      type: object
      additionalProperties: false
      required: [date]
      properties:
        date:
          $ref: '#/components/schemas/Date'
        condition:
          $ref: '#/components/schemas/WeatherCondition'
        minTemperature:
          $ref: '#/components/schemas/Celsius'
        maxTemperature:
          $ref: '#/components/schemas/Celsius'
        precipitationProbability:
          $ref: '#/components/schemas/Percentage'
        uvIndex:
          type: number
          format: double
          minimum: 0
          maximum: 50
          description: The day's peak.
        sunrise:
          $ref: '#/components/schemas/LocalDateTime'
        sunset:
          $ref: '#/components/schemas/LocalDateTime'
        polar:
          description: Present when the sun does not set (`day`) or does not rise (`night`).
          type: string
          enum: [day, night]
    ForecastHour:
      type: object
      additionalProperties: false
      required: [time]
      properties:
        time:
          $ref: '#/components/schemas/LocalDateTime'
        condition:
          $ref: '#/components/schemas/WeatherCondition'
        isNight:
          type: boolean
        temperature:
          $ref: '#/components/schemas/Celsius'
        precipitation:
          description: Millimetres of water, as rain or snow, until the next entry.
          type: number
          format: double
          minimum: 0
          maximum: 500
        windSpeed:
          type: number
          format: double
          minimum: 0
          maximum: 500
          description: In km/h.
        humidity:
          $ref: '#/components/schemas/Percentage'
    WeatherCondition:
      type: string
      enum: [clear, partlyCloudy, cloudy, fog, drizzle, rain, sleet, snow, thunderstorm]
    Celsius:
      type: number
      format: double
      minimum: -100
      maximum: 60
    Percentage:
      type: number
      format: double
      minimum: 0
      maximum: 100
  parameters:
    AlbumId:
      name: albumId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    PhotoId:
      name: photoId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    ContactId:
      name: contactId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    TargetType:
      name: targetType
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/ContentType'
    TargetId:
      name: targetId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    PageCursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
    GroupId:
      name: groupId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    UserId:
      name: userId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    GuideId:
      name: guideId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
    PublicToken:
      name: publicToken
      in: path
      required: true
      schema:
        type: string
    InviteToken:
      name: token
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Token'
    LedgerUserId:
      name: userId
      in: query
      description: >-
        Selects one member's ledger; only a financial admin may name another member. Without it, a financial admin reads every ledger and any other member reads their own.
      schema:
        $ref: '#/components/schemas/Id'
    PropertyId:
      name: propertyId
      in: path
      required: true
      schema:
        $ref: '#/components/schemas/Id'
