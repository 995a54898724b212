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
components:
  schemas:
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
    Health:
      title: Health
      type: object
      properties:
        status:
          enum:
          - ok
      required:
      - status
    InviteCodeRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
      required:
      - inviteCode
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
    RefreshTokenRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Role:
      title: Role
      enum:
      - member
      - moderator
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
    UploadAvatarRequest:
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
