openapi: 3.1.0
info:
  title: Hereabouts API
  version: '1'
paths:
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
components:
  schemas:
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
    Role:
      title: Role
      enum:
      - member
      - moderator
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
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
servers:
- url: /api/v1
