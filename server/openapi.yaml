openapi: 3.1.0
info:
  title: Hereabouts API
  version: '1'
paths:
  /auth/google:
    post:
      operationId: signIn
      description: Exchanges the single-use code and its PKCE verifier for tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/google/callback:
    get:
      operationId: completeGoogleConsent
      description: Google's redirect target. Redirects to the app's `redirectUri`
        with `code` or `error`.
      parameters:
      - in: query
        name: code
        schema:
          type: string
          minLength: 1
      - in: query
        name: error
        schema:
          type: string
          minLength: 1
      - in: query
        name: state
        schema:
          type: string
          minLength: 1
        required: true
      tags:
      - auth
      responses:
        '302':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/google/start:
    get:
      operationId: startGoogleSignIn
      description: Opened in the system browser. Redirects to Google's consent page.
      parameters:
      - in: query
        name: codeChallenge
        schema:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9_-]{43}$
        required: true
      - in: query
        name: redirectUri
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - auth
      responses:
        '302':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: refreshSession
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /avatars/{avatarId}.jpg:
    get:
      operationId: getAvatar
      parameters:
      - in: path
        name: avatarId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - avatars
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses:
    post:
      operationId: createBusiness
      description: Answers 409 `business_exists` if the caller already has a business.
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateBusinessRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}:
    get:
      operationId: getBusiness
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateBusiness
      description: A new `differentiator` requires Pro.
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateBusinessRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}/heart:
    post:
      operationId: addBusinessHeart
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeBusinessHeart
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}/logo:
    put:
      operationId: uploadLogo
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadLogoRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeLogo
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Business'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}/logos/{logoId}.jpg:
    get:
      operationId: getLogo
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: logoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}/posts:
    get:
      operationId: listBusinessPosts
      description: The visible posts published today in the business's time zone,
        newest first.
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - businesses
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /businesses/{businessId}/report:
    post:
      operationId: reportBusiness
      parameters:
      - in: path
        name: businessId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - businesses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles:
    get:
      operationId: listCircles
      description: The caller's circles, most recently joined first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CirclePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createCircle
      tags:
      - circles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateCircleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}:
    get:
      operationId: getCircle
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateCircle
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateCircleRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteCircle
      description: Also deletes the circle's posts, photos and threads.
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/invite-code:
    put:
      operationId: replaceCircleInviteCode
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/leave:
    post:
      operationId: leaveCircle
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/members:
    get:
      operationId: listCircleMembers
      description: The longest-standing member first.
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CircleMemberPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/members/{userId}:
    delete:
      operationId: removeCircleMember
      description: The removed user cannot rejoin with the current invite code.
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/posts:
    get:
      operationId: listCirclePosts
      description: The circle's active posts, newest first, wherever the caller is.
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - circles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/{circleId}/transfer:
    post:
      operationId: transferCircle
      description: Makes another member the admin. The caller stays a member.
      parameters:
      - in: path
        name: circleId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - circles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferCircleRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /circles/join:
    post:
      operationId: joinCircle
      tags:
      - circles
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteCodeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Circle'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /config:
    get:
      operationId: getConfig
      description: Feature flags, limits and the operator's links.
      tags:
      - config
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClientConfig'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /geocode:
    get:
      operationId: searchPlaces
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: q
        schema:
          type: string
          minLength: 1
          maxLength: 200
        required: true
      tags:
      - geocode
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlacePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: getHealth
      description: Readiness probe. Answers 503 while PostgreSQL is unreachable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ideas:
    post:
      operationId: generateIdeas
      description: Suggests post texts for the caller's business. Requires Pro, and
        publishes nothing.
      tags:
      - ideas
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/IdeasRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ideas'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /map:
    get:
      operationId: getMap
      description: |-
        Heat spots for the whole radius, and at most 300 markers.

        `bbox` limits the markers to the grid cells that it touches. Up to about 1.5 km wide, it
        also opens their heat spots into markers.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
          examples:
          - -3.71,40.39,-3.69,40.41
        description: The viewport, as west,south,east,north.
      - in: query
        name: eventsFrom
        schema:
          type: string
          format: date-time
        description: Leaves out events that end at or before this time.
      - in: query
        name: eventsUntil
        schema:
          type: string
          format: date-time
        description: Leaves out events that start at or after this time.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: layers
        schema:
          type: string
          examples:
          - posts,alerts
        description: Comma-separated. All layers when absent.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 10.0
          minimum: 0.5
          default: 2.0
      tags:
      - map
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostMap'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateMeRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deleteMe
      description: Erases the account and its content, and mails a confirmation.
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/avatar:
    put:
      operationId: uploadAvatar
      tags:
      - me
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadAvatarRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeAvatar
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Me'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/blocks:
    get:
      operationId: listBlocks
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/blocks/{blockId}:
    delete:
      operationId: deleteBlock
      parameters:
      - in: path
        name: blockId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/business:
    get:
      operationId: getOwnBusiness
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnBusiness'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/notification-preferences:
    get:
      operationId: getNotificationPreferences
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updateNotificationPreferences
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateNotificationPreferencesRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxEntryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/notifications/read:
    post:
      operationId: markNotificationsRead
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkNotificationsReadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /me/posts:
    get:
      operationId: listOwnPosts
      description: The caller's posts of every status, latest `publishAt` first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - me
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}/block:
    post:
      operationId: blockMessageSender
      description: Blocks a named sender. For an anonymous author, hides only the
        post and its thread.
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /messages/{messageId}/report:
    post:
      operationId: reportMessage
      parameters:
      - in: path
        name: messageId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/actions:
    get:
      operationId: listModerationActions
      description: The audit log, newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - moderation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: moderateTarget
      description: Hides or restores content, or suspends or reinstates its author,
        without a report.
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ModerateTargetRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/evidence-photos/{photoId}:
    get:
      operationId: getEvidencePhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/reports:
    get:
      operationId: listReports
      description: Open reports come oldest first, and resolved ones newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: state
        schema:
          enum:
          - open
          - actioned
          - dismissed
          type: string
          default: open
          minLength: 1
      tags:
      - moderation
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /moderation/reports/{reportId}/resolve:
    post:
      operationId: resolveReport
      description: '`hide` and `suspend` close every open report of the target, `dismiss`
        only this one.'
      parameters:
      - in: path
        name: reportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - moderation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResolveReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos/{photoId}:
    get:
      operationId: getPhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos/{photoId}/thumbnail:
    get:
      operationId: getPhotoThumbnail
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /photos/{photoId}/view:
    post:
      operationId: markPhotoSeen
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - photos
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts:
    get:
      operationId: listNearbyPosts
      description: Visible posts in the radius, by distance and then recency.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: eventsFrom
        schema:
          type: string
          format: date-time
        description: Leaves out events that end at or before this time.
      - in: query
        name: eventsUntil
        schema:
          type: string
          format: date-time
        description: Leaves out events that start at or after this time.
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: layers
        schema:
          type: string
          examples:
          - posts,alerts
        description: Comma-separated. All layers when absent.
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: radiusKm
        schema:
          type: number
          format: double
          maximum: 10.0
          minimum: 0.5
          default: 2.0
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: createPost
      description: Answers 429 with `retryAfterSeconds` past the hourly limit.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 128
        description: A repeated key returns what its first request created.
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreatePostRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}:
    get:
      operationId: getPost
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: With lng, the origin of distanceMeters.
      - in: query
        name: lng
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: updatePost
      description: Never moves the post or changes its location mode or anonymity.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdatePostRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: deletePost
      description: Also cancels a scheduled post, and ends the series of an upcoming
        weekly event.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/block:
    post:
      operationId: blockPostAuthor
      description: Blocks a named author. For an anonymous post, hides only the post
        and its thread.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/duplicate:
    post:
      operationId: duplicatePost
      description: Publishes a copy of the caller's balloon, photos included. Requires
        Pro.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 128
        description: A repeated key returns what its first request created.
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/end-series:
    post:
      operationId: endSeries
      description: Stops the weekly repeat. The upcoming occurrence still takes place.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/heart:
    post:
      operationId: addPostHeart
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removePostHeart
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/photos:
    post:
      operationId: addPhoto
      description: The first photo is the cover until another is chosen.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          maxLength: 128
        description: A repeated key returns what its first request created.
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AddPhotoRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/photos/{photoId}:
    patch:
      operationId: updatePhoto
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdatePhotoRequest'
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Photo'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removePhoto
      description: Removing the cover promotes the first photo.
      parameters:
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/renew:
    post:
      operationId: renewAlert
      description: Adds 12 hours to a lost pet or item, up to 14 days after its publication.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/report:
    post:
      operationId: reportPost
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/resolve:
    post:
      operationId: resolveAlert
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/rsvp:
    post:
      operationId: setRsvp
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RsvpRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: removeRsvp
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/sightings:
    get:
      operationId: listSightings
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SightingPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/sightings/{sightingId}:
    delete:
      operationId: removeSighting
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: sightingId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /posts/{postId}/vote:
    post:
      operationId: castAlertVote
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VoteRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: retractAlertVote
      description: Also removes the caller's sighting.
      parameters:
      - in: path
        name: postId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /regions:
    get:
      operationId: listRegions
      description: Every pair of country and time zone, for a business's `countryCode`
        and `timeZone`.
      tags:
      - regions
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads:
    get:
      operationId: listDirectThreads
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DirectThreadPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: openDirectThread
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OpenDirectThreadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/{threadId}:
    get:
      operationId: getThread
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/{threadId}/accept:
    post:
      operationId: acceptThreadRequest
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/{threadId}/decline:
    post:
      operationId: declineThreadRequest
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/{threadId}/messages:
    get:
      operationId: listMessages
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          maxLength: 256
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 100
          minimum: 1
          default: 30
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ThreadMessagePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/{threadId}/read:
    post:
      operationId: markThreadRead
      parameters:
      - in: path
        name: threadId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - threads
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkThreadReadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /threads/unread-count:
    get:
      operationId: getUnreadMessageCount
      tags:
      - threads
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{userId}/block:
    post:
      operationId: blockUser
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Block'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /users/{userId}/report:
    post:
      operationId: reportUser
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateReportRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    AddPhotoRequest:
      type: object
      properties:
        isCover:
          type: boolean
          description: True makes it the cover.
        altText:
          type: string
          maxLength: 300
        file:
          type: string
          format: binary
      required:
      - file
    AlertType:
      title: AlertType
      enum:
      - community
      - danger
      - emergency
      - lost_item
      - lost_pet
      - traffic
    AreaChangedFrame:
      title: AreaChangedFrame
      type: object
      properties:
        type:
          enum:
          - area:changed
      required:
      - type
    AreaSubscribeFrame:
      title: AreaSubscribeFrame
      type: object
      properties:
        type:
          enum:
          - area:subscribe
        lat:
          type: number
          minimum: -90
          maximum: 90
        lng:
          type: number
          minimum: -180
          maximum: 180
        radiusKm:
          type: number
          minimum: 0.5
          maximum: 10.0
      required:
      - type
      - lat
      - lng
      - radiusKm
    AuditEntry:
      title: AuditEntry
      type: object
      properties:
        id:
          type: string
          format: uuid
        action:
          $ref: '#/components/schemas/ModerationAction'
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        reportId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        moderator:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        author:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        reason:
          type: string
        createdAt:
          type: string
      required:
      - id
      - action
      - targetType
      - targetId
      - reportId
      - moderator
      - author
      - reason
      - createdAt
    AuditEntryPage:
      title: AuditEntryPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    BalloonType:
      title: BalloonType
      enum:
      - greeting
      - notice
      - question
      - recommendation
    Block:
      title: Block
      description: '`user` is null for a block through an anonymous post, which hides
        only that post.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        user:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        createdAt:
          type: string
      required:
      - id
      - user
      - createdAt
    BlockPage:
      title: BlockPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    Business:
      title: Business
      description: '`differentiator` and `proUntil` are null for everyone but the
        owner.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        logoUrl:
          anyOf:
          - type: string
          - type: 'null'
        address:
          type: string
        lat:
          type: number
        lng:
          type: number
        countryCode:
          type: string
        timeZone:
          type: string
        hours:
          $ref: '#/components/schemas/OpeningHours'
        openStatus:
          description: Null with no hours.
          anyOf:
          - $ref: '#/components/schemas/OpenStatus'
          - type: 'null'
        whatsapp:
          anyOf:
          - type: string
          - type: 'null'
        phone:
          anyOf:
          - type: string
          - type: 'null'
        facebook:
          anyOf:
          - type: string
          - type: 'null'
        instagram:
          anyOf:
          - type: string
          - type: 'null'
        tiktok:
          anyOf:
          - type: string
          - type: 'null'
        website:
          anyOf:
          - type: string
          - type: 'null'
        heartsCount:
          type: integer
        hasHeart:
          type: boolean
        isOwner:
          type: boolean
        isHidden:
          type: boolean
        differentiator:
          anyOf:
          - type: string
          - type: 'null'
        proUntil:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - name
      - logoUrl
      - address
      - lat
      - lng
      - countryCode
      - timeZone
      - hours
      - openStatus
      - whatsapp
      - phone
      - facebook
      - instagram
      - tiktok
      - website
      - heartsCount
      - hasHeart
      - isOwner
      - isHidden
      - differentiator
      - proUntil
    BusinessSummary:
      title: BusinessSummary
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        logoUrl:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - name
      - logoUrl
    Circle:
      title: Circle
      description: A circle as one of its members sees it. Only the admin receives
        `inviteCode`.
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        lat:
          type: number
        lng:
          type: number
        radiusKm:
          type: number
        memberCount:
          type: integer
        admin:
          $ref: '#/components/schemas/UserSummary'
        isAdmin:
          type: boolean
        inviteCode:
          anyOf:
          - type: string
          - type: 'null'
        joinedAt:
          type: string
      required:
      - id
      - name
      - lat
      - lng
      - radiusKm
      - memberCount
      - admin
      - isAdmin
      - inviteCode
      - joinedAt
    CircleMember:
      title: CircleMember
      type: object
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        isAdmin:
          type: boolean
        joinedAt:
          type: string
      required:
      - user
      - isAdmin
      - joinedAt
    CircleMemberPage:
      title: CircleMemberPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/CircleMember'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    CirclePage:
      title: CirclePage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Circle'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    ClientConfig:
      title: ClientConfig
      type: object
      properties:
        directMessagesEnabled:
          type: boolean
        ideasEnabled:
          type: boolean
        termsUrl:
          type: string
        privacyUrl:
          type: string
        contactEmail:
          type: string
        limits:
          $ref: '#/components/schemas/Limits'
      required:
      - directMessagesEnabled
      - ideasEnabled
      - termsUrl
      - privacyUrl
      - contactEmail
      - limits
    CreateBusinessRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        countryCode:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2.
          maxLength: 2
        timeZone:
          type: string
          minLength: 1
        hours:
          $ref: '#/components/schemas/OpeningHoursRequest'
        whatsapp:
          type:
          - string
          - 'null'
          maxLength: 1000
        phone:
          type:
          - string
          - 'null'
          maxLength: 1000
        facebook:
          type:
          - string
          - 'null'
          maxLength: 1000
        instagram:
          type:
          - string
          - 'null'
          maxLength: 1000
        tiktok:
          type:
          - string
          - 'null'
          maxLength: 1000
        website:
          type:
          - string
          - 'null'
          maxLength: 1000
        differentiator:
          type:
          - string
          - 'null'
          maxLength: 500
      required:
      - address
      - countryCode
      - lat
      - lng
      - name
      - timeZone
    CreateCircleRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
        name:
          type: string
          minLength: 1
          maxLength: 60
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusKm:
          type: number
          format: double
          maximum: 10.0
          minimum: 0.5
      required:
      - inviteCode
      - lat
      - lng
      - name
      - radiusKm
    CreateEventRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        category:
          enum:
          - music
          - workshop
          - fair
          - bazaar
          - sport
          - theatre
          - convention
          - other
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        cost:
          type: string
          maxLength: 60
        repeatWeekly:
          type: boolean
      required:
      - category
      - endsAt
      - startsAt
      - timeZone
      - title
    CreatePostRequest:
      type: object
      properties:
        kind:
          enum:
          - balloon
          - alert
          - event
          type: string
        text:
          type: string
          minLength: 1
          maxLength: 500
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: A business balloon sits at its business's address instead.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        locMode:
          enum:
          - exact
          - approx
          type: string
          description: Defaults to approx when anonymous, otherwise to the account's
            default.
        anonymous:
          type: boolean
          description: Defaults to the account's default where anonymity is allowed.
        balloonType:
          enum:
          - question
          - recommendation
          - notice
          - greeting
          - null
          type:
          - string
          - 'null'
        alertType:
          enum:
          - emergency
          - danger
          - traffic
          - lost_pet
          - lost_item
          - community
          - null
          type:
          - string
          - 'null'
        circleId:
          type:
          - string
          - 'null'
          format: uuid
        businessId:
          type:
          - string
          - 'null'
          format: uuid
        durationHours:
          type:
          - integer
          - 'null'
          maximum: 24
          minimum: 1
        publishAt:
          type:
          - string
          - 'null'
          format: date-time
          description: Requires businessId and Pro.
        event:
          oneOf:
          - $ref: '#/components/schemas/CreateEventRequest'
          - type: 'null'
      required:
      - kind
      - lat
      - lng
      - text
    CreateReportRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - reason
    DirectThread:
      title: DirectThread
      type: object
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: '#/components/schemas/ThreadState'
        peer:
          $ref: '#/components/schemas/UserSummary'
        lastMessage:
          anyOf:
          - $ref: '#/components/schemas/ThreadMessage'
          - type: 'null'
        unreadCount:
          type: integer
      required:
      - id
      - state
      - peer
      - lastMessage
      - unreadCount
    DirectThreadPage:
      title: DirectThreadPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DirectThread'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    ErrorFrame:
      title: ErrorFrame
      description: '`threadId` and `clientMessageId` repeat those of the rejected
        frame.'
      type: object
      properties:
        type:
          enum:
          - error
        code:
          type: string
        message:
          type: string
        fields:
          anyOf:
          - type: object
            additionalProperties:
              type: array
              items:
                type: string
          - type: 'null'
        retryAfterSeconds:
          anyOf:
          - type: integer
          - type: 'null'
        threadId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        clientMessageId:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - type
      - code
      - message
      - fields
      - retryAfterSeconds
      - threadId
      - clientMessageId
    ErrorResponse:
      title: ErrorResponse
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
        retryAfterSeconds:
          type: integer
      required:
      - code
      - message
    EventCategory:
      title: EventCategory
      enum:
      - bazaar
      - convention
      - fair
      - music
      - other
      - sport
      - theatre
      - workshop
    Health:
      title: Health
      type: object
      properties:
        status:
          enum:
          - ok
      required:
      - status
    HeatSpot:
      title: HeatSpot
      description: A grid cell with 5 or more posts, drawn at the mean of their display
        points.
      type: object
      properties:
        id:
          type: integer
        lat:
          type: number
        lng:
          type: number
        count:
          type: integer
      required:
      - id
      - lat
      - lng
      - count
    Ideas:
      title: Ideas
      description: Three texts of 1 to 500 characters.
      type: object
      properties:
        ideas:
          type: array
          items:
            type: string
      required:
      - ideas
    IdeasRequest:
      type: object
      properties:
        draft:
          type:
          - string
          - 'null'
          maxLength: 500
    InboxEntry:
      title: InboxEntry
      description: '`postId` and `postTitle` are null once the recipient can no longer
        open the post.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        action:
          anyOf:
          - $ref: '#/components/schemas/NotificationAction'
          - type: 'null'
        actor:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        postId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        postTitle:
          anyOf:
          - type: string
          - type: 'null'
        threadId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        messageText:
          anyOf:
          - type: string
          - type: 'null'
        circleId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        circleName:
          anyOf:
          - type: string
          - type: 'null'
        eventStartsAt:
          anyOf:
          - type: string
          - type: 'null'
        reason:
          anyOf:
          - type: string
          - type: 'null'
        isRead:
          type: boolean
        createdAt:
          type: string
      required:
      - id
      - type
      - action
      - actor
      - postId
      - postTitle
      - threadId
      - messageText
      - circleId
      - circleName
      - eventStartsAt
      - reason
      - isRead
      - createdAt
    InboxEntryPage:
      title: InboxEntryPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/InboxEntry'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    InviteCodeRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
      required:
      - inviteCode
    JoinFrame:
      title: JoinFrame
      type: object
      properties:
        type:
          enum:
          - join
        threadId:
          type: string
          format: uuid
      required:
      - type
      - threadId
    JoinedFrame:
      title: JoinedFrame
      type: object
      properties:
        type:
          enum:
          - joined
        threadId:
          type: string
          format: uuid
      required:
      - type
      - threadId
    Layer:
      title: Layer
      enum:
      - alerts
      - businesses
      - circles
      - events
      - posts
    LeaveFrame:
      title: LeaveFrame
      type: object
      properties:
        type:
          enum:
          - leave
        threadId:
          type: string
          format: uuid
      required:
      - type
      - threadId
    Limits:
      title: Limits
      type: object
      properties:
        postsPerHour:
          type: integer
        messagesPerMinute:
          type: integer
        ideasPerHour:
          type: integer
        maxCircleMembers:
          type: integer
        maxPhotoBytes:
          type: integer
      required:
      - postsPerHour
      - messagesPerMinute
      - ideasPerHour
      - maxCircleMembers
      - maxPhotoBytes
    LocationMode:
      title: LocationMode
      enum:
      - approx
      - exact
    MapMarker:
      title: MapMarker
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PostKind'
        layer:
          $ref: '#/components/schemas/Layer'
        balloonType:
          anyOf:
          - $ref: '#/components/schemas/BalloonType'
          - type: 'null'
        alertType:
          anyOf:
          - $ref: '#/components/schemas/AlertType'
          - type: 'null'
        eventCategory:
          anyOf:
          - $ref: '#/components/schemas/EventCategory'
          - type: 'null'
        label:
          description: The start of the event's title or the post's text.
          type: string
        displayLat:
          type: number
        displayLng:
          type: number
        status:
          $ref: '#/components/schemas/PostStatus'
        expiresAt:
          type: string
        isOwner:
          type: boolean
        isInHeatSpot:
          description: A heat spot also counts this post.
          type: boolean
        cover:
          anyOf:
          - $ref: '#/components/schemas/MarkerCover'
          - type: 'null'
        eventStartsAt:
          anyOf:
          - type: string
          - type: 'null'
        businessLogoUrl:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - kind
      - layer
      - balloonType
      - alertType
      - eventCategory
      - label
      - displayLat
      - displayLng
      - status
      - expiresAt
      - isOwner
      - isInHeatSpot
      - cover
      - eventStartsAt
      - businessLogoUrl
    MarkNotificationsReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: The createdAt of the newest entry that was shown.
      required:
      - until
    MarkThreadReadRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
      required:
      - sequence
    MarkerCover:
      title: MarkerCover
      type: object
      properties:
        id:
          type: string
          format: uuid
        thumbnailUrl:
          type: string
        isSeen:
          type: boolean
      required:
      - id
      - thumbnailUrl
      - isSeen
    Me:
      title: Me
      description: The caller's own account.
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        avatarUrl:
          anyOf:
          - type: string
          - type: 'null'
        role:
          $ref: '#/components/schemas/Role'
        radiusKm:
          type: number
        defaultAnonymous:
          type: boolean
        defaultLocMode:
          $ref: '#/components/schemas/LocationMode'
        isSuspended:
          type: boolean
        createdAt:
          type: string
      required:
      - id
      - displayName
      - email
      - avatarUrl
      - role
      - radiusKm
      - defaultAnonymous
      - defaultLocMode
      - isSuspended
      - createdAt
    MessageHiddenFrame:
      title: MessageHiddenFrame
      type: object
      properties:
        type:
          enum:
          - message:hidden
        messageId:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
      required:
      - type
      - messageId
      - threadId
    MessageNewFrame:
      title: MessageNewFrame
      type: object
      properties:
        type:
          enum:
          - message:new
        message:
          $ref: '#/components/schemas/ThreadMessage'
      required:
      - type
      - message
    MessageReportFrame:
      title: MessageReportFrame
      type: object
      properties:
        type:
          enum:
          - message:report
        messageId:
          type: string
          format: uuid
        reason:
          type: string
      required:
      - type
      - messageId
      - reason
    MessageReportedFrame:
      title: MessageReportedFrame
      type: object
      properties:
        type:
          enum:
          - message:reported
        messageId:
          type: string
          format: uuid
      required:
      - type
      - messageId
    MessageSendFrame:
      title: MessageSendFrame
      type: object
      properties:
        type:
          enum:
          - message:send
        threadId:
          type: string
          format: uuid
        clientMessageId:
          type: string
          maxLength: 64
          minLength: 1
          pattern: ^[ -~]+$
        text:
          type: string
      required:
      - type
      - threadId
      - clientMessageId
      - text
    ModerateTargetRequest:
      type: object
      properties:
        action:
          enum:
          - hide
          - restore
          - suspend
          - unsuspend
          - dismiss
          type: string
        reason:
          type: string
          description: The author reads it. Required to hide and to suspend.
          maxLength: 500
        targetType:
          enum:
          - post
          - message
          - user
          - business
          type: string
        targetId:
          type: string
          format: uuid
      required:
      - action
      - targetId
      - targetType
    ModerationAction:
      title: ModerationAction
      enum:
      - dismiss
      - hide
      - restore
      - suspend
      - unsuspend
    NotificationAction:
      title: NotificationAction
      description: What happened, for the types `event_change` and `moderation`.
      enum:
      - account_restored
      - account_suspended
      - business_hidden
      - business_restored
      - event_cancelled
      - event_rescheduled
      - message_hidden
      - message_restored
      - post_hidden
      - post_restored
    NotificationNewFrame:
      title: NotificationNewFrame
      type: object
      properties:
        type:
          enum:
          - notification:new
      required:
      - type
    NotificationPreferences:
      title: NotificationPreferences
      description: Whether each type reaches the inbox.
      type: object
      properties:
        reply:
          type: boolean
        directMessage:
          type: boolean
        sighting:
          type: boolean
        alertResolved:
          type: boolean
        eventChange:
          type: boolean
        circlePost:
          type: boolean
        moderation:
          type: boolean
      required:
      - reply
      - directMessage
      - sighting
      - alertResolved
      - eventChange
      - circlePost
      - moderation
    NotificationType:
      title: NotificationType
      enum:
      - alert_resolved
      - circle_post
      - direct_message
      - event_change
      - moderation
      - reply
      - sighting
    OpenDirectThreadRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    OpenStatus:
      title: OpenStatus
      description: '`changesAt` is the next closing or opening, and null for a business
        that never closes.'
      type: object
      properties:
        isOpen:
          type: boolean
        changesAt:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - isOpen
      - changesAt
    OpeningHours:
      title: OpeningHours
      type: object
      properties:
        monday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        tuesday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        wednesday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        thursday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        friday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        saturday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
        sunday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningInterval'
      required:
      - monday
      - tuesday
      - wednesday
      - thursday
      - friday
      - saturday
      - sunday
    OpeningHoursRequest:
      type: object
      description: Replaces the whole week. A missing weekday is closed.
      properties:
        monday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        tuesday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        wednesday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        thursday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        friday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        saturday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
        sunday:
          type: array
          items:
            $ref: '#/components/schemas/OpeningIntervalRequest'
          maxItems: 4
    OpeningInterval:
      title: OpeningInterval
      description: Times are "HH:mm". A `close` at or before `open` is on the next
        day.
      type: object
      properties:
        open:
          type: string
        close:
          type: string
      required:
      - open
      - close
    OpeningIntervalRequest:
      type: object
      properties:
        open:
          type: string
          minLength: 1
          pattern: ^(([01]?[0-9]|2[0-3]):[0-5][0-9]|24:00)$
        close:
          type: string
          minLength: 1
          pattern: ^(([01]?[0-9]|2[0-3]):[0-5][0-9]|24:00)$
      required:
      - close
      - open
    OwnBusiness:
      title: OwnBusiness
      description: '`business` is null until the caller creates one.'
      type: object
      properties:
        business:
          anyOf:
          - $ref: '#/components/schemas/Business'
          - type: 'null'
      required:
      - business
    Photo:
      title: Photo
      type: object
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
        height:
          type: integer
        altText:
          type: string
        isSeen:
          type: boolean
      required:
      - id
      - url
      - thumbnailUrl
      - width
      - height
      - altText
      - isSeen
    PingFrame:
      title: PingFrame
      type: object
      properties:
        type:
          enum:
          - ping
      required:
      - type
    Place:
      title: Place
      description: A place whose `source` is `osm` has to be shown with the OpenStreetMap
        attribution.
      type: object
      properties:
        name:
          type: string
        kind:
          $ref: '#/components/schemas/PlaceKind'
        locality:
          anyOf:
          - type: string
          - type: 'null'
        lat:
          type: number
        lng:
          type: number
        source:
          $ref: '#/components/schemas/PlaceSource'
      required:
      - name
      - kind
      - locality
      - lat
      - lng
      - source
    PlaceKind:
      title: PlaceKind
      description: 'In order of precedence: of several merged objects, the first kind
        represents the rest.'
      enum:
      - address
      - landmark
      - locality
      - park
      - stop
      - street
      - water
    PlacePage:
      title: PlacePage
      description: The best matches. There is no further page, so `nextCursor` is
        null.
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Place'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    PlaceSource:
      title: PlaceSource
      enum:
      - osm
      - sample
    PongFrame:
      title: PongFrame
      type: object
      properties:
        type:
          enum:
          - pong
      required:
      - type
    Post:
      title: Post
      description: A balloon, an alert or an event. Only its owner gets the true point,
        `lat` and `lng`.
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/PostKind'
        layer:
          $ref: '#/components/schemas/Layer'
        balloonType:
          anyOf:
          - $ref: '#/components/schemas/BalloonType'
          - type: 'null'
        alertType:
          anyOf:
          - $ref: '#/components/schemas/AlertType'
          - type: 'null'
        text:
          type: string
        displayLat:
          type: number
        displayLng:
          type: number
        lat:
          type: number
        lng:
          type: number
        locMode:
          $ref: '#/components/schemas/LocationMode'
        anonymous:
          type: boolean
        status:
          $ref: '#/components/schemas/PostStatus'
        publishAt:
          type: string
        expiresAt:
          type: string
        editedAt:
          anyOf:
          - type: string
          - type: 'null'
        author:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        isOwner:
          type: boolean
        threadId:
          type: string
          format: uuid
        replyCount:
          type: integer
        heartsCount:
          type: integer
        hasHeart:
          type: boolean
        distanceMeters:
          anyOf:
          - type: number
          - type: 'null'
        coverPhotoId:
          anyOf:
          - type: string
            format: uuid
          - type: 'null'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        business:
          anyOf:
          - $ref: '#/components/schemas/BusinessSummary'
          - type: 'null'
        circle:
          anyOf:
          - $ref: '#/components/schemas/PostCircle'
          - type: 'null'
        alert:
          anyOf:
          - $ref: '#/components/schemas/PostAlert'
          - type: 'null'
        event:
          anyOf:
          - $ref: '#/components/schemas/PostEvent'
          - type: 'null'
      required:
      - id
      - kind
      - layer
      - balloonType
      - alertType
      - text
      - displayLat
      - displayLng
      - locMode
      - anonymous
      - status
      - publishAt
      - expiresAt
      - editedAt
      - author
      - isOwner
      - threadId
      - replyCount
      - heartsCount
      - hasHeart
      - distanceMeters
      - coverPhotoId
      - photos
      - business
      - circle
      - alert
      - event
    PostAlert:
      title: PostAlert
      type: object
      properties:
        seenCount:
          type: integer
        goneCount:
          type: integer
        viewerVote:
          anyOf:
          - $ref: '#/components/schemas/Vote'
          - type: 'null'
        lastConfirmedAt:
          anyOf:
          - type: string
          - type: 'null'
        resolvedAt:
          anyOf:
          - type: string
          - type: 'null'
        canRenew:
          type: boolean
      required:
      - seenCount
      - goneCount
      - viewerVote
      - lastConfirmedAt
      - resolvedAt
      - canRenew
    PostCircle:
      title: PostCircle
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    PostEvent:
      title: PostEvent
      type: object
      properties:
        title:
          type: string
        category:
          $ref: '#/components/schemas/EventCategory'
        startsAt:
          type: string
        endsAt:
          type: string
        timeZone:
          type: string
        cost:
          type: string
        repeatWeekly:
          type: boolean
        interestedCount:
          type: integer
        goingCount:
          type: integer
        viewerRsvp:
          anyOf:
          - $ref: '#/components/schemas/RsvpState'
          - type: 'null'
      required:
      - title
      - category
      - startsAt
      - endsAt
      - timeZone
      - cost
      - repeatWeekly
      - interestedCount
      - goingCount
      - viewerRsvp
    PostKind:
      title: PostKind
      enum:
      - alert
      - balloon
      - event
    PostMap:
      title: PostMap
      type: object
      properties:
        markers:
          type: array
          items:
            $ref: '#/components/schemas/MapMarker'
        heatSpots:
          type: array
          items:
            $ref: '#/components/schemas/HeatSpot'
        totalCount:
          description: Visible posts in the radius, whatever `bbox`.
          type: integer
        isTruncated:
          description: The farthest markers were left out. A smaller `bbox` returns
            them.
          type: boolean
      required:
      - markers
      - heatSpots
      - totalCount
      - isTruncated
    PostPage:
      title: PostPage
      description: 'A page of posts. It has no total: `totalCount` of `GET /map` counts
        the same radius.'
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    PostStatus:
      title: PostStatus
      enum:
      - active
      - deleted
      - expired
      - hidden
      - resolved
      - scheduled
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Region:
      title: Region
      type: object
      properties:
        countryCode:
          type: string
        countryName:
          type: string
        callingCode:
          type: integer
        timeZone:
          type: string
      required:
      - countryCode
      - countryName
      - callingCode
      - timeZone
    RegionList:
      title: RegionList
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Region'
      required:
      - results
    Report:
      title: Report
      description: '`reporter` and `author` are null once their accounts are deleted.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        targetType:
          $ref: '#/components/schemas/TargetType'
        targetId:
          type: string
          format: uuid
        reason:
          type: string
        state:
          $ref: '#/components/schemas/ReportState'
        reporter:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        author:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        evidence:
          $ref: '#/components/schemas/ReportEvidence'
        createdAt:
          type: string
        resolvedAt:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - targetType
      - targetId
      - reason
      - state
      - reporter
      - author
      - evidence
      - createdAt
      - resolvedAt
    ReportEvidence:
      title: ReportEvidence
      description: The content at the time of the report.
      type: object
      properties:
        authorName:
          type: string
        isAnonymous:
          type: boolean
        text:
          type: string
        photoUrls:
          type: array
          items:
            type: string
      required:
      - authorName
      - isAnonymous
      - text
      - photoUrls
    ReportPage:
      title: ReportPage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Report'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    ReportState:
      title: ReportState
      enum:
      - actioned
      - dismissed
      - open
    ResolveReportRequest:
      type: object
      properties:
        action:
          enum:
          - hide
          - restore
          - suspend
          - unsuspend
          - dismiss
          type: string
        reason:
          type: string
          description: The author reads it. Required to hide and to suspend.
          maxLength: 500
      required:
      - action
    Role:
      title: Role
      enum:
      - member
      - moderator
    RsvpRequest:
      type: object
      properties:
        state:
          enum:
          - interested
          - going
          type: string
      required:
      - state
    RsvpState:
      title: RsvpState
      enum:
      - going
      - interested
    Sighting:
      title: Sighting
      type: object
      properties:
        id:
          type: string
          format: uuid
        lat:
          type: number
        lng:
          type: number
        createdAt:
          type: string
      required:
      - id
      - lat
      - lng
      - createdAt
    SightingPage:
      title: SightingPage
      description: The trail of a lost pet or item, oldest first.
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Sighting'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    SignInRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
        codeVerifier:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9._~-]{43,128}$
      required:
      - code
      - codeVerifier
    SignInResult:
      title: SignInResult
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        user:
          $ref: '#/components/schemas/Me'
      required:
      - accessToken
      - refreshToken
      - user
    TargetType:
      title: TargetType
      enum:
      - business
      - message
      - post
      - user
    ThreadChangedFrame:
      title: ThreadChangedFrame
      type: object
      properties:
        type:
          enum:
          - thread:changed
        threadId:
          type: string
          format: uuid
      required:
      - type
      - threadId
    ThreadDetail:
      title: ThreadDetail
      description: A post's thread has the post's id and `postTitle`. A direct thread
        has `peer`.
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ThreadKind'
        state:
          $ref: '#/components/schemas/ThreadState'
        postTitle:
          anyOf:
          - type: string
          - type: 'null'
        peer:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        writesAnonymously:
          type: boolean
      required:
      - id
      - kind
      - state
      - postTitle
      - peer
      - writesAnonymously
    ThreadKind:
      title: ThreadKind
      enum:
      - direct
      - post
    ThreadMessage:
      title: ThreadMessage
      description: '`sender` is null for an anonymous author. Only the sender gets
        `clientMessageId`.'
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        sequence:
          type: integer
        clientMessageId:
          anyOf:
          - type: string
          - type: 'null'
        text:
          type: string
        createdAt:
          type: string
        sender:
          anyOf:
          - $ref: '#/components/schemas/UserSummary'
          - type: 'null'
        isPostAuthor:
          type: boolean
        isOwn:
          type: boolean
      required:
      - id
      - threadId
      - sequence
      - clientMessageId
      - text
      - createdAt
      - sender
      - isPostAuthor
      - isOwn
    ThreadMessagePage:
      title: ThreadMessagePage
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ThreadMessage'
        nextCursor:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - results
      - nextCursor
    ThreadState:
      title: ThreadState
      description: What the viewer can do in a thread.
      enum:
      - closed
      - open
      - request_received
      - request_sent
      - request_unsent
    TokenPair:
      title: TokenPair
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TransferCircleRequest:
      type: object
      properties:
        userId:
          type: string
          format: uuid
      required:
      - userId
    UnreadCount:
      title: UnreadCount
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    UpdateBusinessRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 80
        address:
          type: string
          minLength: 1
          maxLength: 200
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        countryCode:
          type: string
          minLength: 1
          description: ISO 3166-1 alpha-2.
          maxLength: 2
        timeZone:
          type: string
          minLength: 1
        hours:
          $ref: '#/components/schemas/OpeningHoursRequest'
        whatsapp:
          type:
          - string
          - 'null'
          maxLength: 1000
        phone:
          type:
          - string
          - 'null'
          maxLength: 1000
        facebook:
          type:
          - string
          - 'null'
          maxLength: 1000
        instagram:
          type:
          - string
          - 'null'
          maxLength: 1000
        tiktok:
          type:
          - string
          - 'null'
          maxLength: 1000
        website:
          type:
          - string
          - 'null'
          maxLength: 1000
        differentiator:
          type:
          - string
          - 'null'
          maxLength: 500
    UpdateCircleRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        radiusKm:
          type: number
          format: double
          maximum: 10.0
          minimum: 0.5
    UpdateEventRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 100
        category:
          enum:
          - music
          - workshop
          - fair
          - bazaar
          - sport
          - theatre
          - convention
          - other
          type: string
        startsAt:
          type: string
          format: date-time
        endsAt:
          type: string
          format: date-time
        timeZone:
          type: string
          minLength: 1
        cost:
          type: string
          maxLength: 60
        repeatWeekly:
          type: boolean
    UpdateMeRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 50
        radiusKm:
          type: number
          format: double
          maximum: 10.0
          minimum: 0.5
        defaultAnonymous:
          type: boolean
        defaultLocMode:
          enum:
          - exact
          - approx
          type: string
    UpdateNotificationPreferencesRequest:
      type: object
      properties:
        reply:
          type: boolean
        directMessage:
          type: boolean
        sighting:
          type: boolean
        alertResolved:
          type: boolean
        eventChange:
          type: boolean
        circlePost:
          type: boolean
        moderation:
          type: boolean
    UpdatePhotoRequest:
      type: object
      properties:
        isCover:
          type: boolean
          description: True makes it the cover.
        altText:
          type: string
          maxLength: 300
    UpdatePostRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 500
        balloonType:
          enum:
          - question
          - recommendation
          - notice
          - greeting
          type: string
        coverPhotoId:
          type: string
          format: uuid
        durationHours:
          type: integer
          maximum: 24
          minimum: 1
          description: Only while scheduled.
        publishAt:
          type: string
          format: date-time
          description: Only while scheduled.
        event:
          $ref: '#/components/schemas/UpdateEventRequest'
    UploadAvatarRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    UploadLogoRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
    UserSummary:
      title: UserSummary
      description: What other users may know about a named user.
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        avatarUrl:
          anyOf:
          - type: string
          - type: 'null'
      required:
      - id
      - displayName
      - avatarUrl
    Vote:
      title: Vote
      enum:
      - gone
      - seen
    VoteRequest:
      type: object
      properties:
        vote:
          enum:
          - seen
          - gone
          type: string
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          description: With lng, a sighting of a lost pet or item.
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - vote
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
