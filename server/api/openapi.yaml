openapi: 3.0.3
info:
  title: Dohray API
  version: 1.0.0
  description: >-
    The contract between the Dohray app and its server. docs/api.md describes
    the rules that a schema cannot express.
security:
  - sessionToken: []

paths:
  /auth/code:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Email a six-digit sign-in code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '200':
          description: The code was sent, and replaces any earlier one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCodeReceipt' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchange an emailed code for a session
      description: The first sign-in creates the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/renew:
    post:
      operationId: renewSession
      tags: [auth]
      summary: Extend the session and issue a new token
      description: The previous token stays valid until its own expiry.
      responses:
        '200':
          description: The extended session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: End the session and remove its push token
      responses:
        '204':
          description: Every token of the session is revoked.
        default: { $ref: '#/components/responses/Failure' }
  /auth/social:
    post:
      operationId: completeSocialSignIn
      tags: [social]
      summary: Exchange an authorisation code and its PKCE verifier for a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SocialSignIn' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/social/providers:
    get:
      operationId: listSocialProviders
      tags: [social]
      summary: List the identity providers that the server is configured for
      security: []
      responses:
        '200':
          description: The providers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SocialProviderList' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/social/{provider}/authorize:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: startSocialSignIn
      tags: [external]
      summary: OAuth authorisation endpoint, opened in the system browser
      description: >-
        Redirects to the provider. The flow ends at `dohray-auth://callback` with
        `state` and either `code` or `error`.
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 200 }
        - name: code_challenge
          in: query
          required: true
          description: The S256 PKCE challenge.
          schema: { type: string, minLength: 43, maxLength: 43 }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/social/{provider}/callback:
    parameters:
      - $ref: '#/components/parameters/Provider'
    get:
      operationId: receiveSocialRedirect
      tags: [external]
      summary: Google's response
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema: { type: string, maxLength: 200 }
        - name: code
          in: query
          schema: { type: string, maxLength: 2048 }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: receiveSocialCallback
      tags: [external]
      summary: Apple's response
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/SocialCallback' }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        default: { $ref: '#/components/responses/Failure' }

  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Get the caller's profile, plan and allowances
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateAccount
      tags: [account]
      summary: Change the display name or time zone
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountUpdate' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Delete the account and its data
      responses:
        '204':
          description: Every token is revoked. A background task removes the data.
        default: { $ref: '#/components/responses/Failure' }
  /account/push-token:
    put:
      operationId: registerPushToken
      tags: [account]
      summary: Send this session's job notices to a device
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '204':
          description: The token is stored until the session ends.
        default: { $ref: '#/components/responses/Failure' }

  /media:
    post:
      operationId: createUpload
      tags: [media]
      summary: Start an upload, or find where it stopped
      description: Repeating the call with the same `mediaKey` returns the progress.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewUpload' }
      responses:
        '200':
          description: The upload and its progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }
  /media/{mediaKey}:
    parameters:
      - $ref: '#/components/parameters/MediaKey'
    delete:
      operationId: deleteUpload
      tags: [media]
      summary: Abandon an upload that no job uses
      responses:
        '204':
          description: The upload is removed.
        default: { $ref: '#/components/responses/Failure' }
  /media/{mediaKey}/chunks/{chunkIndex}:
    parameters:
      - $ref: '#/components/parameters/MediaKey'
      - name: chunkIndex
        in: path
        required: true
        description: Zero-based.
        schema: { type: integer, minimum: 0, maximum: 799 }
    put:
      operationId: uploadChunk
      tags: [media]
      summary: Send the next chunk
      description: >-
        Chunks are sent in order, and each but the last has `chunkSizeBytes`.
        A chunk that was already received is ignored.
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '200':
          description: The upload and its progress.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Upload' }
        default: { $ref: '#/components/responses/Failure' }

  /jobs:
    get:
      operationId: listJobs
      tags: [jobs]
      summary: List the caller's open jobs, newest first
      responses:
        '200':
          description: The jobs whose `open` is true.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/JobList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createJob
      tags: [jobs]
      summary: Charge for a transcription and queue it
      description: Repeating the call with the same `id` returns the job and charges nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewJob' }
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{jobId}:
    parameters:
      - $ref: '#/components/parameters/JobId'
    get:
      operationId: getJob
      tags: [jobs]
      summary: Get a job
      responses:
        '200':
          description: The job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: dismissJob
      tags: [jobs]
      summary: Close a job
      description: >-
        An unfinished job is cancelled and refunded. A finished job keeps its sheet.
      responses:
        '200':
          description: The closed job.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }
  /jobs/{jobId}/hymn-answer:
    parameters:
      - $ref: '#/components/parameters/JobId'
    post:
      operationId: answerHymnOffer
      tags: [jobs]
      summary: Accept or decline the hymnbook version
      description: >-
        Accepting discards the transcription and refunds its charge, unless the
        sheet has already been downloaded. Only the first answer counts.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HymnAnswer' }
      responses:
        '200':
          description: The job, without its offer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Job' }
        default: { $ref: '#/components/responses/Failure' }

  /sheets:
    get:
      operationId: listSheets
      tags: [sheets]
      summary: List what changed in the caller's library after a cursor
      parameters:
        - name: cursor
          in: query
          description: The `cursor` of the previous page. Omit it for the whole library.
          schema: { type: integer, format: int64, minimum: 0 }
      responses:
        '200':
          description: One page of changes, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetPage' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: saveSheet
      tags: [sheets]
      summary: Create a sheet, or merge a device's edits into it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SheetEdit' }
      responses:
        '200':
          description: The merged sheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetDocument' }
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}:
    parameters:
      - $ref: '#/components/parameters/SheetId'
    get:
      operationId: getSheet
      tags: [sheets]
      summary: Download a sheet
      responses:
        '200':
          description: The sheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetDocument' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSheet
      tags: [sheets]
      summary: Delete a sheet
      description: >-
        The parameters mean the same as in `SheetEdit`. `listSheets` reports the
        sheet again if the choir keeps it, if the caller may not delete it, or if
        another device edited it later.
      parameters:
        - name: deviceId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Uuid' }
        - name: sequence
          in: query
          required: true
          schema: { $ref: '#/components/schemas/EditSequence' }
        - name: ageMs
          in: query
          required: true
          schema: { $ref: '#/components/schemas/EditAge' }
      responses:
        '204':
          description: The deletion is recorded, or the caller had no such sheet.
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}/recording:
    parameters:
      - $ref: '#/components/parameters/SheetId'
    get:
      operationId: getSheetRecording
      tags: [sheets]
      summary: Download the transcribed excerpt
      responses:
        '200':
          description: Mono MP3.
          content:
            audio/mpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}/share:
    parameters:
      - $ref: '#/components/parameters/SheetId'
    put:
      operationId: shareSheet
      tags: [sheets]
      summary: Share the caller's own sheet with their choir
      responses:
        '204':
          description: The sheet is shared.
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unshareSheet
      tags: [sheets]
      summary: Remove a sheet from the choir
      description: >-
        For the owner and the director. A sheet that only the choir owns is deleted.
      responses:
        '204':
          description: The sheet is not shared.
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}/versions:
    parameters:
      - $ref: '#/components/parameters/SheetId'
    get:
      operationId: listSheetVersions
      tags: [sheets]
      summary: List the versions that lost a merge in the last 30 days, newest first
      description: For those who may edit the sheet.
      responses:
        '200':
          description: The versions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SheetVersionList' }
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}/versions/{versionId}:
    parameters:
      - $ref: '#/components/parameters/SheetId'
      - name: versionId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Uuid' }
    get:
      operationId: getSheetVersion
      tags: [sheets]
      summary: Download a version
      description: To restore it, save its content as an ordinary edit.
      responses:
        '200':
          description: The whole sheet as the version's author had it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sheet' }
        default: { $ref: '#/components/responses/Failure' }
  /sheets/{sheetId}/lost-edit-notice:
    parameters:
      - $ref: '#/components/parameters/SheetId'
    delete:
      operationId: dismissLostEditNotice
      tags: [sheets]
      summary: Clear `lostVersionId` once the user has been told
      responses:
        '204':
          description: The notice is cleared on all of the caller's devices.
        default: { $ref: '#/components/responses/Failure' }

  /harmonise:
    post:
      operationId: harmoniseScore
      tags: [harmony]
      summary: Write alto, tenor and bass under a score's top part
      description: >-
        Stores nothing. Only a success consumes the free trial, and the music
        that consumed it may be sent again.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HarmonyRequest' }
      responses:
        '200':
          description: The four parts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Harmony' }
        default: { $ref: '#/components/responses/Failure' }

  /choirs:
    post:
      operationId: createChoir
      tags: [choirs]
      summary: Start a choir
      description: Needs the choir plan. A director's repeated call returns their choir.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoirDetails' }
      responses:
        '200':
          description: The choir.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Choir' }
        default: { $ref: '#/components/responses/Failure' }
  /choirs/join:
    post:
      operationId: joinChoir
      tags: [choirs]
      summary: Join a choir by its invite code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoirInvite' }
      responses:
        '200':
          description: The choir.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Choir' }
        default: { $ref: '#/components/responses/Failure' }
  /choirs/current:
    get:
      operationId: getCurrentChoir
      tags: [choirs]
      summary: Get the choir that the caller directs or sings in
      responses:
        '200':
          description: The choir, if there is one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CurrentChoir' }
        default: { $ref: '#/components/responses/Failure' }
  /choirs/{choirId}:
    parameters:
      - $ref: '#/components/parameters/ChoirId'
    patch:
      operationId: renameChoir
      tags: [choirs]
      summary: Rename the choir (director)
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChoirDetails' }
      responses:
        '200':
          description: The choir.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Choir' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: closeChoir
      tags: [choirs]
      summary: Close the choir (director)
      responses:
        '204':
          description: The choir is closed. Its members keep read-only copies of its sheets.
        default: { $ref: '#/components/responses/Failure' }
  /choirs/{choirId}/invite-code:
    parameters:
      - $ref: '#/components/parameters/ChoirId'
    post:
      operationId: replaceInviteCode
      tags: [choirs]
      summary: Replace the invite code (director)
      responses:
        '200':
          description: The choir with its new code.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Choir' }
        default: { $ref: '#/components/responses/Failure' }
  /choirs/{choirId}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/ChoirId'
      - name: userId
        in: path
        required: true
        schema: { $ref: '#/components/schemas/Uuid' }
    delete:
      operationId: removeChoirMember
      tags: [choirs]
      summary: Remove a member (director), or leave (the caller's own id)
      responses:
        '204':
          description: The user is not a member.
        default: { $ref: '#/components/responses/Failure' }
  /join/{inviteCode}:
    get:
      operationId: getInvitePage
      tags: [external]
      summary: The web page behind an invite link
      description: Shows the code and opens `dohray://join/{inviteCode}`.
      security: []
      parameters:
        - name: inviteCode
          in: path
          required: true
          schema: { $ref: '#/components/schemas/InviteCode' }
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }

  /links/hosts:
    get:
      operationId: listLinkHosts
      tags: [links]
      summary: List the sites whose links can be read
      security: []
      responses:
        '200':
          description: The sites.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkHostList' }
        default: { $ref: '#/components/responses/Failure' }
  /links/preview:
    post:
      operationId: previewLink
      tags: [links]
      summary: Read a link's title and length
      description: >-
        Checks the host, then the caller's allowance, and only then fetches the link.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkPreviewRequest' }
      responses:
        '200':
          description: The link's metadata.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LinkPreview' }
        default: { $ref: '#/components/responses/Failure' }

  /purchases:
    post:
      operationId: verifyPurchase
      tags: [purchases]
      summary: Verify a store transaction and grant its product
      description: >-
        A transaction is granted once, to one user. Repeating the call restores it.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PurchaseReceipt' }
      responses:
        '200':
          description: The account with the purchase applied.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Failure' }
  /purchases/apple-notifications:
    post:
      operationId: receiveAppleNotification
      tags: [external]
      summary: App Store Server Notifications, version 2
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppleNotification' }
      responses:
        '204':
          description: The notification was processed.
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: streamEvents
      tags: [events]
      summary: Live updates over WebSocket
      description: >-
        The client's first message is an `EventSubscription`, and every server
        message is a `ServerEvent`. Close code 4401 means that the token is refused.
      security: []
      responses:
        '101':
          description: The messages of the upgraded connection.
          content:
            application/json:
              schema:
                oneOf:
                  - $ref: '#/components/schemas/EventSubscription'
                  - $ref: '#/components/schemas/ServerEvent'
        default: { $ref: '#/components/responses/Failure' }

  /health/live:
    get:
      operationId: checkLiveness
      tags: [external]
      summary: The process serves requests
      security: []
      responses:
        '204':
          description: The process is alive.
        default: { $ref: '#/components/responses/Failure' }
  /health/ready:
    get:
      operationId: checkReadiness
      tags: [external]
      summary: PostgreSQL, Redis and the media store are reachable
      security: []
      responses:
        '204':
          description: The server is ready.
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    ChoirId:
      name: choirId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    JobId:
      name: jobId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    MediaKey:
      name: mediaKey
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }
    Provider:
      name: provider
      in: path
      required: true
      schema: { $ref: '#/components/schemas/SocialProvider' }
    SheetId:
      name: sheetId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Uuid' }

  responses:
    Failure:
      description: The request failed. docs/api.md gives the status of each code.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    Redirect:
      description: The browser continues at `Location`.
      headers:
        Location:
          required: true
          schema: { type: string, maxLength: 4096 }

  schemas:
    Uuid: { type: string, format: uuid, maxLength: 36 }
    Timestamp: { type: string, format: date-time, maxLength: 40 }
    Email: { type: string, minLength: 3, maxLength: 254 }
    Name:
      description: One line that is not blank.
      type: string
      minLength: 1
      maxLength: 80
      pattern: '^[^\x00-\x1f]*[^\x00-\x20\x85\p{Z}][^\x00-\x1f]*$'
    TimeZone:
      description: An IANA name, such as `Africa/Lagos`.
      type: string
      maxLength: 64
    Url: { type: string, maxLength: 2048 }

    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: For developers. The app words the error from `code`.
          type: string
          maxLength: 500
    ErrorCode:
      type: string
      x-go-type: apierror.Code
      enum:
        - invalid_request
        - request_too_large
        - unauthenticated
        - forbidden
        - not_found
        - rate_limited
        - unavailable
        - internal
        - email_invalid
        - mail_unavailable
        - code_incorrect
        - code_expired
        - code_attempts_exceeded
        - social_unavailable
        - social_sign_in_failed
        - weekly_quota_exhausted
        - fair_use_reached
        - link_requires_plan
        - harmony_requires_plan
        - choir_plan_required
        - upload_limit_reached
        - upload_incomplete
        - chunk_out_of_order
        - storage_unavailable
        - sheet_read_only
        - sheet_deleted
        - storage_limit_reached
        - harmony_failed
        - invite_code_invalid
        - choir_full
        - choir_inactive
        - already_in_choir
        - not_in_choir
        - link_unreadable
        - link_protected
        - purchase_invalid
        - purchase_pending
        - purchase_claimed
        - store_unavailable

    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    SignInCodeReceipt:
      type: object
      required: [expiresInSec, resendAfterSec]
      properties:
        expiresInSec: { type: integer }
        resendAfterSec:
          description: How long the app waits before it offers to send another code.
          type: integer
    SignInCodeVerification:
      type: object
      required: [email, code, timeZone]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{6}$', maxLength: 6 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Session:
      type: object
      required: [token, expiresAt, account]
      properties:
        token: { type: string, maxLength: 1024 }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
        account: { $ref: '#/components/schemas/Account' }
    SocialProvider:
      type: string
      x-go-type: string
      enum: [google, apple]
    SocialProviderList:
      type: object
      required: [providers]
      properties:
        providers:
          type: array
          maxItems: 2
          items: { $ref: '#/components/schemas/SocialProvider' }
    SocialCallback:
      type: object
      required: [state]
      properties:
        state: { type: string, maxLength: 200 }
        code: { type: string, maxLength: 2048 }
        error: { type: string, maxLength: 200 }
        user:
          description: Apple's JSON with the user's name, sent on the first sign-in only.
          type: string
          maxLength: 2048
    SocialSignIn:
      type: object
      required: [code, codeVerifier, timeZone]
      properties:
        code: { type: string, minLength: 1, maxLength: 200 }
        codeVerifier: { type: string, minLength: 43, maxLength: 128 }
        timeZone: { $ref: '#/components/schemas/TimeZone' }

    Account:
      type: object
      required:
        - id
        - email
        - displayName
        - plan
        - timeZone
        - weekStart
        - quotaResetsAt
        - weeklyLimit
        - transcriptionsUsed
        - transcriptionsLeft
        - songCredits
        - harmonyTrialUsed
        - storageUsedBytes
        - allowances
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { $ref: '#/components/schemas/Email' }
        displayName: { $ref: '#/components/schemas/Name' }
        plan: { $ref: '#/components/schemas/Plan' }
        planExpiresAt:
          description: When the caller's own subscription renews or ends.
          type: string
          format: date-time
          maxLength: 40
        choir: { $ref: '#/components/schemas/AccountChoir' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        weekStart:
          description: The Monday on which the quota week began.
          type: string
          format: date
          maxLength: 10
        quotaResetsAt: { $ref: '#/components/schemas/Timestamp' }
        weeklyLimit:
          description: 3, or the fair-use cap of 60 with a subscription.
          type: integer
        transcriptionsUsed:
          description: This week's count against `weeklyLimit`.
          type: integer
        transcriptionsLeft: { type: integer }
        songCredits: { type: integer }
        harmonyTrialUsed: { type: boolean }
        storageUsedBytes: { type: integer, format: int64 }
        allowances: { $ref: '#/components/schemas/Allowances' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    AccountChoir:
      type: object
      required: [id, name, role, active]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/ChoirRole' }
        active: { type: boolean }
    AccountUpdate:
      type: object
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Plan:
      type: string
      x-go-type: quota.Plan
      enum: [free, pro, choir_director, choir_member]
    Allowances:
      description: What the server would answer to each paid action now.
      type: object
      required:
        [recording, link, harmonise, choirRecording, choirLink, choirHarmonise]
      properties:
        recording: { $ref: '#/components/schemas/Allowance' }
        link: { $ref: '#/components/schemas/Allowance' }
        harmonise: { $ref: '#/components/schemas/Allowance' }
        choirRecording: { $ref: '#/components/schemas/Allowance' }
        choirLink: { $ref: '#/components/schemas/Allowance' }
        choirHarmonise: { $ref: '#/components/schemas/Allowance' }
    Allowance:
      description: Has exactly one of its properties.
      type: object
      x-go-type: quota.Allowance
      properties:
        chargedFrom: { $ref: '#/components/schemas/ChargeSource' }
        refusal: { $ref: '#/components/schemas/Refusal' }
    ChargeSource:
      description: '`trial` applies to Harmonise only.'
      type: string
      x-go-type: quota.Source
      enum: [weekly, credit, pro, choir, trial]
    Refusal:
      description: The `ErrorCode` with which the action would fail.
      type: string
      x-go-type: apierror.Code
      enum:
        - weekly_quota_exhausted
        - fair_use_reached
        - link_requires_plan
        - harmony_requires_plan
        - not_in_choir
        - choir_inactive
    PushToken:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, x-go-type: string, enum: [ios, android] }
        token:
          description: The APNs device token in hexadecimal, or the FCM registration token.
          type: string
          pattern: '^[A-Za-z0-9_:-]+$'
          maxLength: 1024

    NewUpload:
      type: object
      required: [mediaKey, sizeBytes]
      properties:
        mediaKey: { $ref: '#/components/schemas/Uuid' }
        sizeBytes:
          description: At most 200 MiB.
          type: integer
          format: int64
          minimum: 1
          maximum: 209715200
    Upload:
      description: Complete when `receivedChunkCount` equals `chunkCount`.
      type: object
      required:
        [mediaKey, sizeBytes, chunkSizeBytes, chunkCount, receivedChunkCount]
      properties:
        mediaKey: { $ref: '#/components/schemas/Uuid' }
        sizeBytes: { type: integer, format: int64 }
        chunkSizeBytes: { type: integer }
        chunkCount: { type: integer }
        receivedChunkCount:
          description: Also the index of the next chunk to send.
          type: integer

    NewJob:
      x-go-type: job.Request
      description: A `link` job has `sourceUrl`; any other has the `mediaKey` of a complete upload.
      type: object
      required:
        [
          id,
          source,
          title,
          excerptStartSec,
          excerptEndSec,
          separateParts,
          forChoir,
        ]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        source: { $ref: '#/components/schemas/JobSource' }
        title: { $ref: '#/components/schemas/Heading' }
        mediaKey: { $ref: '#/components/schemas/Uuid' }
        sourceUrl: { $ref: '#/components/schemas/Url' }
        excerptStartSec: { $ref: '#/components/schemas/Seconds' }
        excerptEndSec:
          description: At most 180 seconds after the start. It may lie past the end of the audio.
          type: number
          format: double
          minimum: 0
          maximum: 1000000
        separateParts: { type: boolean }
        forChoir:
          description: Share the sheet with the caller's choir, and use the choir's entitlement.
          type: boolean
        words:
          description: Typed words to set under the notes.
          type: string
          maxLength: 10000
        lyricsLang: { $ref: '#/components/schemas/LanguageTag' }
    Job:
      type: object
      required:
        - id
        - sheetId
        - state
        - progress
        - open
        - source
        - title
        - separateParts
        - forChoir
        - chargedFrom
        - refunded
        - revision
        - createdAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        sheetId:
          description: The sheet exists when `state` is `done`.
          type: string
          format: uuid
          maxLength: 36
        state: { $ref: '#/components/schemas/JobState' }
        progress: { type: number, format: double, minimum: 0, maximum: 1 }
        open:
          description: >-
            The job needs the user's attention: it is unfinished, has failed or has
            a hymn offer, and has not been dismissed.
          type: boolean
        source: { $ref: '#/components/schemas/JobSource' }
        title: { $ref: '#/components/schemas/Heading' }
        mediaKey: { $ref: '#/components/schemas/Uuid' }
        separateParts: { type: boolean }
        forChoir: { type: boolean }
        error: { $ref: '#/components/schemas/JobError' }
        chargedFrom: { $ref: '#/components/schemas/ChargeSource' }
        refunded: { type: boolean }
        hymnOffer: { $ref: '#/components/schemas/HymnOffer' }
        revision:
          description: Increases with every change, so that a late response can be ignored.
          type: integer
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    JobList:
      type: object
      required: [jobs]
      properties:
        jobs:
          type: array
          maxItems: 100
          items: { $ref: '#/components/schemas/Job' }
    JobSource:
      type: string
      x-go-type: string
      enum: [mic, upload, link]
    JobState:
      description: "`uploading` means that the worker is fetching a link's audio."
      type: string
      x-go-type: job.State
      enum: [queued, uploading, analysing, done, failed]
    JobError:
      description: '`cancelled` follows a dismissal or an accepted hymn offer.'
      type: string
      x-go-type: job.Failure
      enum:
        - no_notes
        - unreadable_media
        - no_audio_track
        - link_unreadable
        - analysis_failed
        - cancelled
    HymnOffer:
      description: Present on a job until it is answered.
      type: object
      x-go-type: job.HymnOffer
      required: [hymnId, title, similarity, otherTexts]
      properties:
        hymnId: { type: string, maxLength: 200 }
        title: { $ref: '#/components/schemas/Heading' }
        similarity: { type: number, format: double, minimum: 0, maximum: 1 }
        otherTexts:
          description: Other hymns that are sung to the same tune.
          type: array
          maxItems: 50
          items:
            type: object
            required: [hymnId, title]
            properties:
              hymnId: { type: string, maxLength: 200 }
              title: { $ref: '#/components/schemas/Heading' }
    HymnAnswer:
      type: object
      required: [accepted]
      properties:
        accepted: { type: boolean }

    Heading: { type: string, maxLength: 500 }
    LanguageTag:
      description: A BCP 47 tag.
      type: string
      pattern: '^[A-Za-z0-9-]*$'
      maxLength: 35
    Seconds: { type: number, format: double, minimum: 0, maximum: 1000000 }
    PitchClass: { type: integer, minimum: 0, maximum: 11 }
    Fifths: { type: integer, minimum: -14, maximum: 14 }
    Transposition: { type: integer, minimum: -6, maximum: 6 }
    TimeSig:
      type: string
      pattern: '^[1-9][0-9]{0,2}/[1-9][0-9]{0,2}$'
      maxLength: 7
    Mode:
      type: string
      x-go-type: score.Mode
      enum: [major, minor]
    PartName:
      type: string
      x-go-type: score.PartName
      enum: [melody, S, A, T, B]
    Key:
      type: object
      x-go-type: score.Key
      required: [tonic, mode]
      properties:
        tonic: { $ref: '#/components/schemas/PitchClass' }
        mode: { $ref: '#/components/schemas/Mode' }
        fifths: { $ref: '#/components/schemas/Fifths' }
    KeyCandidate:
      type: object
      x-go-type: score.KeyCandidate
      required: [tonic, mode, confidence]
      properties:
        tonic: { $ref: '#/components/schemas/PitchClass' }
        mode: { $ref: '#/components/schemas/Mode' }
        confidence: { type: number, minimum: 0, maximum: 1 }
    Note:
      type: object
      x-go-type: score.Note
      required: [bar, beat, durationBeats, midiPitch, tie]
      properties:
        bar: { type: integer, minimum: 0, maximum: 5000 }
        beat: { type: number, minimum: 0, maximum: 4096 }
        durationBeats:
          { type: number, minimum: 0, exclusiveMinimum: true, maximum: 4096 }
        midiPitch: { type: integer, nullable: true, minimum: 0, maximum: 127 }
        tie: { type: boolean }
        syllable: { type: string, maxLength: 500 }
        laterSyllables:
          type: array
          maxItems: 100
          items: { type: string, maxLength: 500 }
        slur: { type: boolean }
        fermata: { type: boolean }
        lineEnd: { type: boolean }
        spelling: { type: string, enum: [C, D, E, F, G, A, B] }
        confidence: { type: number, minimum: 0, maximum: 1 }
        recordingSec: { $ref: '#/components/schemas/Seconds' }
    Part:
      type: object
      x-go-type: score.Part
      required: [name, generated, notes]
      properties:
        name: { $ref: '#/components/schemas/PartName' }
        generated: { type: boolean }
        notes:
          type: array
          maxItems: 50000
          items: { $ref: '#/components/schemas/Note' }
    Bar:
      type: object
      x-go-type: score.Bar
      required: [number, durationBeats]
      properties:
        number: { type: integer, minimum: 0, maximum: 5000 }
        durationBeats:
          { type: number, minimum: 0, exclusiveMinimum: true, maximum: 4096 }
        timeSig: { $ref: '#/components/schemas/TimeSig' }
        key: { $ref: '#/components/schemas/Key' }
        repeatStart: { type: boolean }
        repeatEnd: { type: boolean }
        endings:
          type: array
          maxItems: 100
          items: { type: integer, minimum: 1, maximum: 100 }
        segno: { type: boolean }
        fine: { type: boolean }
        jump: { type: string, enum: [daCapo, dalSegno] }
    Score:
      description: docs/sheet-format.md describes the fields.
      type: object
      x-go-type: score.Score
      required:
        [
          keyTonic,
          mode,
          keyCandidates,
          timeSig,
          tempoBpm,
          bars,
          parts,
          lyricsLang,
        ]
      properties:
        keyTonic: { $ref: '#/components/schemas/PitchClass' }
        mode: { $ref: '#/components/schemas/Mode' }
        keyFifths: { $ref: '#/components/schemas/Fifths' }
        keyCandidates:
          type: array
          maxItems: 24
          items: { $ref: '#/components/schemas/KeyCandidate' }
        keyConfirmed: { type: boolean }
        timeSig: { $ref: '#/components/schemas/TimeSig' }
        tempoBpm: { type: integer, minimum: 1, maximum: 1000 }
        bars:
          type: array
          maxItems: 5000
          items: { $ref: '#/components/schemas/Bar' }
        parts:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/Part' }
        lyricsLang: { $ref: '#/components/schemas/LanguageTag' }
        extraVerses:
          type: array
          maxItems: 200
          items: { type: string, maxLength: 10000 }
    Sheet:
      x-go-type: sheet.Sheet
      allOf:
        - $ref: '#/components/schemas/Score'
        - type: object
          required:
            - formatVersion
            - id
            - title
            - source
            - excerptStartSec
            - excerptEndSec
            - transposeSemitones
            - readOnly
            - updatedAt
            - deleted
          properties:
            formatVersion: { type: integer, minimum: 1, maximum: 1 }
            id: { $ref: '#/components/schemas/Uuid' }
            ownerId: { $ref: '#/components/schemas/OwnerId' }
            choirId: { $ref: '#/components/schemas/Uuid' }
            title: { $ref: '#/components/schemas/Heading' }
            tune: { $ref: '#/components/schemas/Heading' }
            metre: { $ref: '#/components/schemas/Heading' }
            credits:
              type: array
              maxItems: 100
              items: { type: string, maxLength: 2000 }
            source: { $ref: '#/components/schemas/SheetSource' }
            sourceUrl: { $ref: '#/components/schemas/Url' }
            excerptStartSec: { $ref: '#/components/schemas/Seconds' }
            excerptEndSec: { $ref: '#/components/schemas/Seconds' }
            hasRecording: { type: boolean }
            transposeSemitones: { $ref: '#/components/schemas/Transposition' }
            readOnly: { type: boolean }
            updatedAt: { $ref: '#/components/schemas/Timestamp' }
            deleted: { type: boolean }
    OwnerId:
      description: The owning user, or the choir's id for a sheet that no user owns.
      type: string
      format: uuid
      maxLength: 36
    SheetSource:
      type: string
      x-go-type: string
      enum: [mic, upload, link, import, typed, hymn]
    Revision:
      description: Increases whenever the sheet, as the caller sees it, changes.
      type: integer
      format: int64
      minimum: 0
    LostVersionId:
      description: The version that holds the caller's latest edit that lost a merge.
      type: string
      format: uuid
      maxLength: 36
    SheetDocument:
      type: object
      x-go-type: sheet.Document
      required: [sheet, revision, canDelete]
      properties:
        sheet: { $ref: '#/components/schemas/Sheet' }
        revision: { $ref: '#/components/schemas/Revision' }
        canDelete: { type: boolean }
        lostVersionId: { $ref: '#/components/schemas/LostVersionId' }
    SheetSummary:
      description: >-
        `opening` is the score cut to the first bars of its top part, without words.
        It carries the key, time signature and tempo.
      type: object
      x-go-type: sheet.Summary
      required:
        - id
        - revision
        - formatVersion
        - ownerId
        - title
        - source
        - partNames
        - transposeSemitones
        - opening
        - readOnly
        - canDelete
        - updatedAt
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        revision: { $ref: '#/components/schemas/Revision' }
        formatVersion: { type: integer }
        ownerId: { $ref: '#/components/schemas/OwnerId' }
        choirId: { $ref: '#/components/schemas/Uuid' }
        title: { $ref: '#/components/schemas/Heading' }
        source: { $ref: '#/components/schemas/SheetSource' }
        partNames:
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/PartName' }
        transposeSemitones: { $ref: '#/components/schemas/Transposition' }
        opening: { $ref: '#/components/schemas/Score' }
        readOnly: { type: boolean }
        canDelete: { type: boolean }
        lostVersionId: { $ref: '#/components/schemas/LostVersionId' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
    SheetPage:
      type: object
      x-go-type: sheet.Page
      required: [sheets, removedIds, cursor, hasMore]
      properties:
        sheets:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/SheetSummary' }
        removedIds:
          description: Sheets that were deleted, or that the caller may no longer read.
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/Uuid' }
        cursor: { type: integer, format: int64 }
        hasMore: { type: boolean }
    SheetEdit:
      description: >-
        `sheet` is the device's whole copy, of which only the fields in `changes`
        are merged. When `changes` names neither `bars` nor a part, and the sheet
        is not new, `sheet.bars` and `sheet.parts` may be empty.
      type: object
      x-go-type: sheet.Edit
      required: [deviceId, sequence, baseRevision, changes, sheet]
      properties:
        deviceId: { $ref: '#/components/schemas/Uuid' }
        sequence: { $ref: '#/components/schemas/EditSequence' }
        baseRevision:
          description: The `revision` from which the device's copy descends, or 0 for a new sheet.
          type: integer
          format: int64
          minimum: 0
        changes:
          description: Every change that the server has not yet acknowledged.
          type: array
          maxItems: 15
          items: { $ref: '#/components/schemas/SheetChange' }
        sheet: { $ref: '#/components/schemas/Sheet' }
    SheetChange:
      type: object
      x-go-type: sheet.Change
      required: [field, ageMs]
      properties:
        field: { $ref: '#/components/schemas/SheetField' }
        ageMs: { $ref: '#/components/schemas/EditAge' }
    SheetField:
      description: >-
        A unit of merging. `key` covers `keyTonic`, `mode`, `keyFifths`,
        `keyCandidates` and `keyConfirmed`. `bars` covers `timeSig`, `bars` and the
        list of part names, and writes every part.
      type: string
      x-go-type: sheet.Field
      enum:
        - title
        - tune
        - metre
        - credits
        - key
        - tempoBpm
        - transposeSemitones
        - lyricsLang
        - extraVerses
        - bars
        - melody
        - S
        - A
        - T
        - B
    EditSequence:
      description: >-
        Increases with each of a device's edits. A request whose sequence is not
        above the last one received for that sheet and device changes nothing.
      type: integer
      format: int64
      minimum: 1
    EditAge:
      description: Milliseconds between the edit and this request, by the device's clock.
      type: integer
      format: int64
    SheetVersion:
      type: object
      x-go-type: sheet.Version
      required: [id, fields, isMine, editedAt, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        fields:
          description: What another edit replaced.
          type: array
          maxItems: 15
          items: { $ref: '#/components/schemas/SheetField' }
        isMine: { type: boolean }
        editedAt: { $ref: '#/components/schemas/Timestamp' }
        expiresAt: { $ref: '#/components/schemas/Timestamp' }
    SheetVersionList:
      type: object
      required: [versions]
      properties:
        versions:
          type: array
          maxItems: 200
          items: { $ref: '#/components/schemas/SheetVersion' }

    HarmonyRequest:
      type: object
      required: [score]
      properties:
        score: { $ref: '#/components/schemas/Score' }
        sheetId:
          description: The sheet that the score belongs to. A choir's sheet uses the choir's entitlement.
          type: string
          format: uuid
          maxLength: 36
    Harmony:
      type: object
      required: [parts, chargedFrom]
      properties:
        parts:
          description: S (the given top part), A, T and B. They replace the score's `parts`.
          type: array
          maxItems: 4
          items: { $ref: '#/components/schemas/Part' }
        chargedFrom: { $ref: '#/components/schemas/ChargeSource' }

    Choir:
      description: Only the director receives `inviteCode` and `inviteUrl`.
      type: object
      required:
        [id, name, role, active, memberIds, members, memberLimit, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { $ref: '#/components/schemas/Name' }
        role: { $ref: '#/components/schemas/ChoirRole' }
        active:
          description: >-
            False while the director's plan has ended. Members then have read-only
            copies, and receive neither `directorId` nor `directorName`.
          type: boolean
        directorId: { $ref: '#/components/schemas/Uuid' }
        directorName: { $ref: '#/components/schemas/Name' }
        inviteCode: { $ref: '#/components/schemas/InviteCode' }
        inviteUrl: { $ref: '#/components/schemas/Url' }
        memberIds:
          type: array
          maxItems: 25
          items: { $ref: '#/components/schemas/Uuid' }
        members:
          description: In order of joining, without the director.
          type: array
          maxItems: 25
          items: { $ref: '#/components/schemas/ChoirMember' }
        memberLimit: { type: integer }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    ChoirMember:
      type: object
      x-go-type: choir.Member
      required: [id, displayName, joinedAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        displayName: { $ref: '#/components/schemas/Name' }
        joinedAt: { $ref: '#/components/schemas/Timestamp' }
    ChoirRole:
      type: string
      x-go-type: membership.Role
      enum: [director, member]
    ChoirDetails:
      type: object
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/Name' }
    ChoirInvite:
      type: object
      required: [inviteCode]
      properties:
        inviteCode: { $ref: '#/components/schemas/InviteCode' }
    CurrentChoir:
      type: object
      properties:
        choir: { $ref: '#/components/schemas/Choir' }
    InviteCode:
      description: Letter case is ignored. Issued codes have no 0, 1, I or O.
      type: string
      pattern: '^[A-Za-z0-9]{8}$'
      maxLength: 8

    LinkHost:
      type: object
      required: [name, domains]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        domains:
          description: A link's host is one of these or a subdomain of one.
          type: array
          maxItems: 20
          items: { type: string, maxLength: 253 }
    LinkHostList:
      type: object
      required: [hosts]
      properties:
        hosts:
          type: array
          maxItems: 50
          items: { $ref: '#/components/schemas/LinkHost' }
    LinkPreviewRequest:
      type: object
      required: [url, forChoir]
      properties:
        url: { $ref: '#/components/schemas/Url' }
        forChoir: { type: boolean }
    LinkPreview:
      type: object
      required: [url, hostName, title]
      properties:
        url: { $ref: '#/components/schemas/Url' }
        hostName: { $ref: '#/components/schemas/Name' }
        title: { $ref: '#/components/schemas/Heading' }
        durationSec:
          description: Absent when the site does not state it.
          type: number
          format: double

    ProductId:
      description: The product's identifier in both stores.
      type: string
      x-go-type: string
      enum: [dohray.pro, dohray.choir, dohray.song]
    PurchaseReceipt:
      type: object
      x-go-type: billing.Receipt
      required: [store, productId, storeTxId]
      properties:
        store: { type: string, x-go-type: string, enum: [apple, google] }
        productId: { $ref: '#/components/schemas/ProductId' }
        storeTxId:
          description: Apple's transaction id, or Google's purchase token.
          type: string
          pattern: '^[A-Za-z0-9][A-Za-z0-9._-]*$'
          maxLength: 2048
    AppleNotification:
      type: object
      required: [signedPayload]
      properties:
        signedPayload: { type: string, maxLength: 65536 }

    EventSubscription:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 1024 }
    ServerEvent:
      description: >-
        `ready` opens the stream: refresh everything then. `job` carries the job.
        `sheets`, `account` and `choir` mean that `listSheets`, `getAccount` or
        `getCurrentChoir` has news. `heartbeat` arrives every 25 seconds.
      type: object
      required: [type]
      properties:
        type:
          type: string
          x-go-type: event.Type
          enum: [ready, heartbeat, job, sheets, account, choir]
        job: { $ref: '#/components/schemas/Job' }
