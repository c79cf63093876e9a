openapi: 3.0.3
info:
  title: Tornante API
  version: 1.0.0
  description: >-
    Accounts, friends and shared rides. Every error has the `Error` shape, and its
    `message` can be shown to the rider. Request bodies are JSON of at most 16 KiB unless
    the operation says otherwise, and unknown fields are refused. Fields named `…At` that
    hold a number are epoch milliseconds. Speeds are m/s. Lean is in degrees, right
    positive; max lean fields are magnitudes.
security:
  - sessionToken: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and a session
      description: >-
        With `email`, a confirmation code is mailed if the server can send mail; the account is
        created either way. Refusal: 409 `handle_taken`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /auth/signin:
    post:
      operationId: signIn
      summary: Create a session
      description: >-
        An unknown handle and a wrong password both give 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /auth/signout:
    post:
      operationId: signOut
      summary: Revoke this session and close its websockets
      responses:
        '204':
          description: Revoked.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code to the confirmed address of an account
      description: >-
        The answer is the same whether or not the handle exists or has a confirmed address. A
        server that cannot send mail answers 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: Accepted.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /auth/password-reset/confirmation:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password with a reset code
      description: >-
        Revokes every session of the account; the app signs in afterwards. An unknown handle and
        a wrong, used or expired code all give 400 `invalid_code`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: The password is changed.
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /account:
    get:
      operationId: getAccount
      summary: Read the caller's account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
    delete:
      operationId: deleteAccount
      summary: Delete the account with its sessions, friendships and shared rides
      responses:
        '204':
          description: Deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /account/email:
    put:
      operationId: setEmail
      summary: Set the address and mail it a confirmation code
      description: >-
        Repeat the call to get another code. Refusals: 403 `wrong_password`, 503
        `mail_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SetEmailRequest' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /account/email/confirmation:
    post:
      operationId: confirmEmail
      summary: Confirm the address with the mailed code
      description: >-
        A wrong, used or expired code gives 400 `invalid_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailConfirmation' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '429': { $ref: '#/components/responses/TooManyAttempts' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /users:
    get:
      operationId: searchUsers
      summary: Find riders by the start of their handle
      description: >-
        Case is ignored and no character is a wildcard. At most 20 results in alphabetical
        order, so an exact match is first. The caller is left out.
      parameters:
        - $ref: '#/components/parameters/HandlePrefix'
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UserList' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /friendships:
    get:
      operationId: listFriendships
      summary: List friends and pending requests, newest first
      parameters:
        - $ref: '#/components/parameters/Relation'
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendshipPage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
    post:
      operationId: createFriendship
      summary: Send a friend request
      description: >-
        Refusals: 400 `self_request`, 404 `not_found`, 409 `already_friends`,
        `already_requested`, `request_declined` or `friend_limit_reached`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendshipRequest' }
      responses:
        '200':
          description: The other rider had already asked, so the friendship is accepted.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        '201':
          description: The pending request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /friendships/{id}:
    patch:
      operationId: answerFriendship
      summary: Accept or decline a request
      description: >-
        Only the recipient may answer; the sender gets 403 `not_recipient`. Repeating an answer
        succeeds. Refusals: 409 `already_answered` or `friend_limit_reached`.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FriendshipAnswer' }
      responses:
        '200':
          description: The friendship.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Friendship' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
    delete:
      operationId: deleteFriendship
      summary: Remove a friend or withdraw a request
      description: >-
        Permanently ends access to the rides shared in both directions. The recipient of a
        pending request who deletes it declines it.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Removed.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /friends/rides:
    get:
      operationId: listFriendRides
      summary: List the rides shared with the caller, newest share first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of summaries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FriendRidePage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /shared-rides:
    get:
      operationId: listOwnSharedRides
      summary: List the caller's shares, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of summaries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnSharedRidePage' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
    post:
      operationId: createSharedRide
      summary: Share a trimmed ride with accepted friends
      description: >-
        `id` is the idempotency key: the same upload again answers 200, and a different upload
        with that id 409 `share_id_conflict`, so take a new id when the recipients or the ride
        change. The body may hold 16 MiB and 300,000 track points. Refusals: 403
        `recipient_not_friend`, 409 `storage_limit_reached`, 413 `too_large`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SharedRideUpload' }
      responses:
        '200':
          description: This upload was already stored.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnSharedRide' }
        '201':
          description: The new share.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OwnSharedRide' }
        '400': { $ref: '#/components/responses/InvalidRequest' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '409': { $ref: '#/components/responses/Conflict' }
        '413': { $ref: '#/components/responses/TooLarge' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /shared-rides/{id}:
    get:
      operationId: getSharedRide
      summary: Read a shared ride with its track and corners
      description: >-
        Anyone but the owner and the recipients gets 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The ride.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedRide' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
    delete:
      operationId: deleteSharedRide
      summary: Stop sharing a ride
      description: >-
        Anyone but the owner gets 404.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '404': { $ref: '#/components/responses/NotFound' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /events:
    get:
      operationId: streamEvents
      summary: Websocket that reports changes to friendships and shared rides
      description: >-
        Messages are JSON text. The client sends one `AuthenticateMessage` within 10 s; the
        token never goes in the URL. The server then sends `EventMessage`s, starting with
        `ready`, and a ping every 30 s. Events are not replayed, so refetch after each `ready`.
        Close code 4401 means that the session is invalid or revoked: sign out locally. After
        any other close code, reconnect with a backoff.
      security: []
      responses:
        '101':
          description: The connection is a websocket.
        '403': { $ref: '#/components/responses/Forbidden' }
        '426': { $ref: '#/components/responses/UpgradeRequired' }
        '500': { $ref: '#/components/responses/InternalError' }
  /health:
    get:
      operationId: getHealth
      summary: Check the server and its database
      security: []
      responses:
        '200':
          description: Healthy.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        '403': { $ref: '#/components/responses/Forbidden' }
        '503': { $ref: '#/components/responses/Unavailable' }
        '500': { $ref: '#/components/responses/InternalError' }
  /privacy:
    get:
      operationId: getPrivacyPage
      summary: The privacy page
      security: []
      responses:
        '200':
          description: The page.
          content:
            text/html: {}
        '403': { $ref: '#/components/responses/Forbidden' }
        '500': { $ref: '#/components/responses/InternalError' }
  /openapi.yaml:
    get:
      operationId: getContract
      summary: This document
      security: []
      responses:
        '200':
          description: The contract.
          content:
            application/yaml: {}
        '403': { $ref: '#/components/responses/Forbidden' }
        '500': { $ref: '#/components/responses/InternalError' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    HandlePrefix:
      name: handle
      in: query
      required: true
      description: Surrounding spaces and a leading `@` are ignored.
      schema: { type: string, minLength: 1, maxLength: 100 }
    Relation:
      name: relation
      in: query
      description: Without it, the list holds all three kinds.
      schema: { type: string, enum: [friend, incoming, outgoing] }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
  responses:
    InvalidRequest:
      description: The request is malformed or a field is invalid (`invalid_request`, or a code that the operation names).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: The session is missing, expired or revoked (`unauthorized`), or sign-in failed (`invalid_credentials`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Forbidden:
      description: The `Origin` is not allowed (`origin_not_allowed`), or a refusal that the operation names.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    NotFound:
      description: It does not exist, or the caller may not know of it (`not_found`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Conflict:
      description: The request conflicts with stored data; the operation names the codes.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooLarge:
      description: The body, or a list in it, is over its limit (`too_large`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    UpgradeRequired:
      description: The request is not a websocket handshake (`upgrade_required`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyAttempts:
      description: The attempt limit is reached (`too_many_attempts`).
      headers:
        Retry-After:
          description: Seconds until the next attempt is allowed.
          required: true
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    InternalError:
      description: An unexpected failure (`internal_error`).
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unavailable:
      description: The database (`unavailable`) or mail (`mail_unavailable`) cannot be reached.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Uuid: { type: string, format: uuid }
    EpochMs: { type: integer, format: int64, minimum: 0, maximum: 32503680000000 }
    Handle:
      description: Unique whatever its case. Surrounding spaces are ignored.
      type: string
      pattern: '^[A-Za-z0-9_.-]{3,20}$'
    NewPassword:
      description: At least 8 characters and at most 72 bytes of UTF-8.
      type: string
      minLength: 8
      maxLength: 72
    Email: { type: string, format: email, maxLength: 254 }
    Code:
      description: Ten letters and digits, valid once for 30 minutes. Case, spaces and hyphens are ignored.
      type: string
      minLength: 1
      maxLength: 40
    NextCursor: { type: string, nullable: true, description: Null on the last page. }
    RideTimeMs:
      description: Milliseconds since `summary.startedAt`.
      type: number
      minimum: 0
      maximum: 172800000
    SpeedMps: { type: number, minimum: 0, maximum: 200 }
    LeanMagnitudeDeg: { type: number, minimum: 0, maximum: 90 }
    Error:
      type: object
      additionalProperties: false
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: A sentence for the rider. }
        field:
          {
            type: string,
            description: 'Path of the field at fault, such as `handle` or `summary.name`.',
          }
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Account:
      type: object
      additionalProperties: false
      required: [id, handle, email, isEmailConfirmed, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        handle: { $ref: '#/components/schemas/Handle' }
        email: { type: string, nullable: true }
        isEmailConfirmed: { type: boolean }
        createdAt: { $ref: '#/components/schemas/EpochMs' }
    Session:
      type: object
      additionalProperties: false
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [handle, password]
      properties:
        handle: { $ref: '#/components/schemas/Handle' }
        password: { $ref: '#/components/schemas/NewPassword' }
        email: { $ref: '#/components/schemas/Email' }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [handle, password]
      properties:
        handle: { type: string, minLength: 1 }
        password: { type: string, minLength: 1 }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [handle]
      properties:
        handle: { type: string, minLength: 1 }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [handle, code, password]
      properties:
        handle: { type: string, minLength: 1 }
        code: { $ref: '#/components/schemas/Code' }
        password: { $ref: '#/components/schemas/NewPassword' }
    SetEmailRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, minLength: 1, description: The current password. }
    EmailConfirmation:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/Code' }
    User:
      type: object
      additionalProperties: false
      required: [id, handle]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        handle: { $ref: '#/components/schemas/Handle' }
    UserList:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/User' } }
    FriendshipRequest:
      type: object
      additionalProperties: false
      required: [toUserId]
      properties:
        toUserId: { $ref: '#/components/schemas/Uuid' }
    FriendshipAnswer:
      type: object
      additionalProperties: false
      required: [state]
      properties:
        state: { type: string, enum: [accepted, declined] }
    Friendship:
      description: As the caller sees it, with `user` the other rider. Declined requests are never listed.
      type: object
      additionalProperties: false
      required: [id, fromUserId, toUserId, state, relation, user, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fromUserId: { $ref: '#/components/schemas/Uuid' }
        toUserId: { $ref: '#/components/schemas/Uuid' }
        state: { type: string, enum: [pending, accepted, declined] }
        relation: { type: string, enum: [friend, incoming, outgoing, declined] }
        user: { $ref: '#/components/schemas/User' }
        createdAt: { $ref: '#/components/schemas/EpochMs' }
    FriendshipPage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Friendship' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    Position:
      type: object
      additionalProperties: false
      required: [lat, lon]
      properties:
        lat: { type: number, minimum: -90, maximum: 90 }
        lon: { type: number, minimum: -180, maximum: 180 }
    RideSummaryUpload:
      description: Computed on the phone from the retained points only.
      type: object
      additionalProperties: false
      required:
        [
          name,
          startedAt,
          endedAt,
          distanceM,
          durationS,
          maxSpeedMps,
          maxLeanLeftDeg,
          maxLeanRightDeg,
          maxLeanLeftAt,
          maxLeanRightAt,
          firmMount,
          accuracyScore,
        ]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        startedAt: { $ref: '#/components/schemas/EpochMs' }
        endedAt: { $ref: '#/components/schemas/EpochMs' }
        distanceM: { type: number, minimum: 0, maximum: 10000000 }
        durationS: { type: number, minimum: 0, maximum: 172800 }
        maxSpeedMps: { $ref: '#/components/schemas/SpeedMps' }
        maxLeanLeftDeg: { $ref: '#/components/schemas/LeanMagnitudeDeg' }
        maxLeanRightDeg: { $ref: '#/components/schemas/LeanMagnitudeDeg' }
        maxLeanLeftAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Position' }] }
        maxLeanRightAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Position' }] }
        firmMount: { type: boolean }
        accuracyScore: { type: number, minimum: 0, maximum: 100 }
    RideSummary:
      description: The uploaded summary and the number of uploaded corners.
      type: object
      additionalProperties: false
      required:
        [
          name,
          startedAt,
          endedAt,
          distanceM,
          durationS,
          maxSpeedMps,
          maxLeanLeftDeg,
          maxLeanRightDeg,
          maxLeanLeftAt,
          maxLeanRightAt,
          firmMount,
          accuracyScore,
          cornerCount,
        ]
      properties:
        name: { type: string, minLength: 1, maxLength: 200 }
        startedAt: { $ref: '#/components/schemas/EpochMs' }
        endedAt: { $ref: '#/components/schemas/EpochMs' }
        distanceM: { type: number, minimum: 0, maximum: 10000000 }
        durationS: { type: number, minimum: 0, maximum: 172800 }
        maxSpeedMps: { $ref: '#/components/schemas/SpeedMps' }
        maxLeanLeftDeg: { $ref: '#/components/schemas/LeanMagnitudeDeg' }
        maxLeanRightDeg: { $ref: '#/components/schemas/LeanMagnitudeDeg' }
        maxLeanLeftAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Position' }] }
        maxLeanRightAt: { nullable: true, allOf: [{ $ref: '#/components/schemas/Position' }] }
        firmMount: { type: boolean }
        accuracyScore: { type: number, minimum: 0, maximum: 100 }
        cornerCount: { type: integer, minimum: 0 }
    TrackSection:
      description: An unbroken part of the track. Each array has one value a point, and `timestampMs` never decreases.
      type: object
      additionalProperties: false
      required: [polyline, timestampMs, leanDeg, speedMps]
      properties:
        polyline: { type: string, minLength: 2, description: Encoded polyline of precision 5. }
        timestampMs:
          { type: array, minItems: 1, items: { $ref: '#/components/schemas/RideTimeMs' } }
        leanDeg: { type: array, minItems: 1, items: { type: number, minimum: -90, maximum: 90 } }
        speedMps: { type: array, minItems: 1, items: { $ref: '#/components/schemas/SpeedMps' } }
    Corner:
      description: Requires `startT` ≤ `apexT` ≤ `endT`.
      type: object
      additionalProperties: false
      required:
        [
          direction,
          startT,
          turnInT,
          apexT,
          throttleOnT,
          endT,
          maxLeanDeg,
          entrySpeed,
          apexSpeed,
          exitSpeed,
        ]
      properties:
        direction: { type: string, enum: [left, right] }
        startT: { $ref: '#/components/schemas/RideTimeMs' }
        turnInT: { $ref: '#/components/schemas/RideTimeMs' }
        apexT: { $ref: '#/components/schemas/RideTimeMs' }
        throttleOnT: { nullable: true, allOf: [{ $ref: '#/components/schemas/RideTimeMs' }] }
        endT: { $ref: '#/components/schemas/RideTimeMs' }
        maxLeanDeg: { $ref: '#/components/schemas/LeanMagnitudeDeg' }
        entrySpeed: { $ref: '#/components/schemas/SpeedMps' }
        apexSpeed: { $ref: '#/components/schemas/SpeedMps' }
        exitSpeed: { $ref: '#/components/schemas/SpeedMps' }
    SharedRideUpload:
      type: object
      additionalProperties: false
      required: [id, recipientIds, summary, track, corners]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        recipientIds:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/Uuid' },
          }
        summary: { $ref: '#/components/schemas/RideSummaryUpload' }
        track:
          {
            type: array,
            minItems: 1,
            maxItems: 20000,
            items: { $ref: '#/components/schemas/TrackSection' },
          }
        corners: { type: array, maxItems: 30000, items: { $ref: '#/components/schemas/Corner' } }
    FriendRide:
      type: object
      additionalProperties: false
      required: [id, owner, summary, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        owner: { $ref: '#/components/schemas/User' }
        summary: { $ref: '#/components/schemas/RideSummary' }
        createdAt: { $ref: '#/components/schemas/EpochMs' }
    FriendRidePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FriendRide' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    OwnSharedRide:
      description: The field `recipients` holds the riders who still have access, and may be empty.
      type: object
      additionalProperties: false
      required: [id, owner, summary, createdAt, recipients]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        owner: { $ref: '#/components/schemas/User' }
        summary: { $ref: '#/components/schemas/RideSummary' }
        createdAt: { $ref: '#/components/schemas/EpochMs' }
        recipients: { type: array, items: { $ref: '#/components/schemas/User' } }
    OwnSharedRidePage:
      type: object
      additionalProperties: false
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/OwnSharedRide' } }
        nextCursor: { $ref: '#/components/schemas/NextCursor' }
    SharedRide:
      description: Only the owner receives `recipients`.
      type: object
      additionalProperties: false
      required: [id, owner, summary, createdAt, track, corners]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        owner: { $ref: '#/components/schemas/User' }
        summary: { $ref: '#/components/schemas/RideSummary' }
        createdAt: { $ref: '#/components/schemas/EpochMs' }
        recipients: { type: array, items: { $ref: '#/components/schemas/User' } }
        track: { type: array, items: { $ref: '#/components/schemas/TrackSection' } }
        corners: { type: array, items: { $ref: '#/components/schemas/Corner' } }
    AuthenticateMessage:
      description: The client's only message on `/events`.
      type: object
      additionalProperties: false
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token: { type: string }
    EventMessage:
      description: A server message on `/events`. Clients ignore a `type` that they do not know.
      type: object
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [ready, friendships_changed, shared_rides_changed] }
