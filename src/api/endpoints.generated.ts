import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'auth',
  'social',
  'account',
  'media',
  'jobs',
  'sheets',
  'harmony',
  'choirs',
  'links',
  'purchases',
  'events',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['auth'],
      }),
      renewSession: build.mutation<RenewSessionApiResponse, RenewSessionApiArg>(
        {
          query: () => ({ url: `/auth/renew`, method: 'POST' }),
          invalidatesTags: ['auth'],
        },
      ),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
        invalidatesTags: ['auth'],
      }),
      completeSocialSignIn: build.mutation<
        CompleteSocialSignInApiResponse,
        CompleteSocialSignInApiArg
      >({
        query: queryArg => ({
          url: `/auth/social`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['social'],
      }),
      listSocialProviders: build.query<
        ListSocialProvidersApiResponse,
        ListSocialProvidersApiArg
      >({
        query: () => ({ url: `/auth/social/providers` }),
        providesTags: ['social'],
      }),
      getAccount: build.mutation<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/account`, method: 'GET' }),
        invalidatesTags: ['account'],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: queryArg => ({
          url: `/account`,
          method: 'PATCH',
          body: queryArg,
        }),
        invalidatesTags: ['account'],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/account`, method: 'DELETE' }),
        invalidatesTags: ['account'],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: queryArg => ({
          url: `/account/push-token`,
          method: 'PUT',
          body: queryArg,
        }),
        invalidatesTags: ['account'],
      }),
      createUpload: build.mutation<CreateUploadApiResponse, CreateUploadApiArg>(
        {
          query: queryArg => ({
            url: `/media`,
            method: 'POST',
            body: queryArg,
          }),
          invalidatesTags: ['media'],
        },
      ),
      deleteUpload: build.mutation<DeleteUploadApiResponse, DeleteUploadApiArg>(
        {
          query: queryArg => ({
            url: `/media/${encodeURIComponent(String(queryArg))}`,
            method: 'DELETE',
          }),
          invalidatesTags: ['media'],
        },
      ),
      listJobs: build.mutation<ListJobsApiResponse, ListJobsApiArg>({
        query: () => ({ url: `/jobs`, method: 'GET' }),
        invalidatesTags: ['jobs'],
      }),
      createJob: build.mutation<CreateJobApiResponse, CreateJobApiArg>({
        query: queryArg => ({ url: `/jobs`, method: 'POST', body: queryArg }),
        invalidatesTags: ['jobs'],
      }),
      getJob: build.mutation<GetJobApiResponse, GetJobApiArg>({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg))}`,
          method: 'GET',
        }),
        invalidatesTags: ['jobs'],
      }),
      dismissJob: build.mutation<DismissJobApiResponse, DismissJobApiArg>({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['jobs'],
      }),
      answerHymnOffer: build.mutation<
        AnswerHymnOfferApiResponse,
        AnswerHymnOfferApiArg
      >({
        query: queryArg => ({
          url: `/jobs/${encodeURIComponent(String(queryArg.jobId))}/hymn-answer`,
          method: 'POST',
          body: queryArg.hymnAnswer,
        }),
        invalidatesTags: ['jobs'],
      }),
      listSheets: build.mutation<ListSheetsApiResponse, ListSheetsApiArg>({
        query: queryArg => ({
          url: `/sheets`,
          method: 'GET',
          params: {
            cursor: queryArg,
          },
        }),
        invalidatesTags: ['sheets'],
      }),
      saveSheet: build.mutation<SaveSheetApiResponse, SaveSheetApiArg>({
        query: queryArg => ({ url: `/sheets`, method: 'PUT', body: queryArg }),
        invalidatesTags: ['sheets'],
      }),
      getSheet: build.mutation<GetSheetApiResponse, GetSheetApiArg>({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg))}`,
          method: 'GET',
        }),
        invalidatesTags: ['sheets'],
      }),
      deleteSheet: build.mutation<DeleteSheetApiResponse, DeleteSheetApiArg>({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg.sheetId))}`,
          method: 'DELETE',
          params: {
            deviceId: queryArg.deviceId,
            sequence: queryArg.sequence,
            ageMs: queryArg.ageMs,
          },
        }),
        invalidatesTags: ['sheets'],
      }),
      shareSheet: build.mutation<ShareSheetApiResponse, ShareSheetApiArg>({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg))}/share`,
          method: 'PUT',
        }),
        invalidatesTags: ['sheets'],
      }),
      unshareSheet: build.mutation<UnshareSheetApiResponse, UnshareSheetApiArg>(
        {
          query: queryArg => ({
            url: `/sheets/${encodeURIComponent(String(queryArg))}/share`,
            method: 'DELETE',
          }),
          invalidatesTags: ['sheets'],
        },
      ),
      listSheetVersions: build.query<
        ListSheetVersionsApiResponse,
        ListSheetVersionsApiArg
      >({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg))}/versions`,
        }),
        providesTags: ['sheets'],
      }),
      getSheetVersion: build.mutation<
        GetSheetVersionApiResponse,
        GetSheetVersionApiArg
      >({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg.sheetId))}/versions/${encodeURIComponent(String(queryArg.versionId))}`,
          method: 'GET',
        }),
        invalidatesTags: ['sheets'],
      }),
      dismissLostEditNotice: build.mutation<
        DismissLostEditNoticeApiResponse,
        DismissLostEditNoticeApiArg
      >({
        query: queryArg => ({
          url: `/sheets/${encodeURIComponent(String(queryArg))}/lost-edit-notice`,
          method: 'DELETE',
        }),
        invalidatesTags: ['sheets'],
      }),
      harmoniseScore: build.mutation<
        HarmoniseScoreApiResponse,
        HarmoniseScoreApiArg
      >({
        query: queryArg => ({
          url: `/harmonise`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['harmony'],
      }),
      createChoir: build.mutation<CreateChoirApiResponse, CreateChoirApiArg>({
        query: queryArg => ({ url: `/choirs`, method: 'POST', body: queryArg }),
        invalidatesTags: ['choirs'],
      }),
      joinChoir: build.mutation<JoinChoirApiResponse, JoinChoirApiArg>({
        query: queryArg => ({
          url: `/choirs/join`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['choirs'],
      }),
      getCurrentChoir: build.query<
        GetCurrentChoirApiResponse,
        GetCurrentChoirApiArg
      >({
        query: () => ({ url: `/choirs/current` }),
        providesTags: ['choirs'],
      }),
      renameChoir: build.mutation<RenameChoirApiResponse, RenameChoirApiArg>({
        query: queryArg => ({
          url: `/choirs/${encodeURIComponent(String(queryArg.choirId))}`,
          method: 'PATCH',
          body: queryArg.choirDetails,
        }),
        invalidatesTags: ['choirs'],
      }),
      closeChoir: build.mutation<CloseChoirApiResponse, CloseChoirApiArg>({
        query: queryArg => ({
          url: `/choirs/${encodeURIComponent(String(queryArg))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['choirs'],
      }),
      replaceInviteCode: build.mutation<
        ReplaceInviteCodeApiResponse,
        ReplaceInviteCodeApiArg
      >({
        query: queryArg => ({
          url: `/choirs/${encodeURIComponent(String(queryArg))}/invite-code`,
          method: 'POST',
        }),
        invalidatesTags: ['choirs'],
      }),
      removeChoirMember: build.mutation<
        RemoveChoirMemberApiResponse,
        RemoveChoirMemberApiArg
      >({
        query: queryArg => ({
          url: `/choirs/${encodeURIComponent(String(queryArg.choirId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['choirs'],
      }),
      listLinkHosts: build.query<ListLinkHostsApiResponse, ListLinkHostsApiArg>(
        {
          query: () => ({ url: `/links/hosts` }),
          providesTags: ['links'],
        },
      ),
      previewLink: build.mutation<PreviewLinkApiResponse, PreviewLinkApiArg>({
        query: queryArg => ({
          url: `/links/preview`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['links'],
      }),
      verifyPurchase: build.mutation<
        VerifyPurchaseApiResponse,
        VerifyPurchaseApiArg
      >({
        query: queryArg => ({
          url: `/purchases`,
          method: 'POST',
          body: queryArg,
        }),
        invalidatesTags: ['purchases'],
      }),
      streamEvents: build.query<StreamEventsApiResponse, StreamEventsApiArg>({
        query: () => ({ url: `/events` }),
        providesTags: ['events'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestSignInCodeApiResponse =
  /** status 200 The code was sent, and replaces any earlier one. */ SignInCodeReceipt;
export type RequestSignInCodeApiArg = SignInCodeRequest;
export type VerifySignInCodeApiResponse =
  /** status 200 The new session. */ Session;
export type VerifySignInCodeApiArg = SignInCodeVerification;
export type RenewSessionApiResponse =
  /** status 200 The extended session. */ Session;
export type RenewSessionApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type CompleteSocialSignInApiResponse =
  /** status 200 The new session. */ Session;
export type CompleteSocialSignInApiArg = SocialSignIn;
export type ListSocialProvidersApiResponse =
  /** status 200 The providers. */ SocialProviderList;
export type ListSocialProvidersApiArg = void;
export type GetAccountApiResponse = /** status 200 The account. */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 The updated account. */ Account;
export type UpdateAccountApiArg = AccountUpdate;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = PushToken;
export type CreateUploadApiResponse =
  /** status 200 The upload and its progress. */ Upload;
export type CreateUploadApiArg = NewUpload;
export type DeleteUploadApiResponse = unknown;
export type DeleteUploadApiArg = Uuid;
export type ListJobsApiResponse =
  /** status 200 The jobs whose `open` is true. */ JobList;
export type ListJobsApiArg = void;
export type CreateJobApiResponse = /** status 200 The job. */ Job;
export type CreateJobApiArg = NewJob;
export type GetJobApiResponse = /** status 200 The job. */ Job;
export type GetJobApiArg = Uuid;
export type DismissJobApiResponse = /** status 200 The closed job. */ Job;
export type DismissJobApiArg = Uuid;
export type AnswerHymnOfferApiResponse =
  /** status 200 The job, without its offer. */ Job;
export type AnswerHymnOfferApiArg = {
  jobId: Uuid;
  hymnAnswer: HymnAnswer;
};
export type ListSheetsApiResponse =
  /** status 200 One page of changes, oldest first. */ SheetPage;
export type ListSheetsApiArg =
  | /** The `cursor` of the previous page. Omit it for the whole library. */ number
  | undefined;
export type SaveSheetApiResponse =
  /** status 200 The merged sheet. */ SheetDocument;
export type SaveSheetApiArg = SheetEdit;
export type GetSheetApiResponse = /** status 200 The sheet. */ SheetDocument;
export type GetSheetApiArg = Uuid;
export type DeleteSheetApiResponse = unknown;
export type DeleteSheetApiArg = {
  sheetId: Uuid;
  deviceId: Uuid;
  sequence: EditSequence;
  ageMs: EditAge;
};
export type ShareSheetApiResponse = unknown;
export type ShareSheetApiArg = Uuid;
export type UnshareSheetApiResponse = unknown;
export type UnshareSheetApiArg = Uuid;
export type ListSheetVersionsApiResponse =
  /** status 200 The versions. */ SheetVersionList;
export type ListSheetVersionsApiArg = Uuid;
export type GetSheetVersionApiResponse =
  /** status 200 The whole sheet as the version's author had it. */ Sheet;
export type GetSheetVersionApiArg = {
  sheetId: Uuid;
  versionId: Uuid;
};
export type DismissLostEditNoticeApiResponse = unknown;
export type DismissLostEditNoticeApiArg = Uuid;
export type HarmoniseScoreApiResponse =
  /** status 200 The four parts. */ Harmony;
export type HarmoniseScoreApiArg = HarmonyRequest;
export type CreateChoirApiResponse = /** status 200 The choir. */ Choir;
export type CreateChoirApiArg = ChoirDetails;
export type JoinChoirApiResponse = /** status 200 The choir. */ Choir;
export type JoinChoirApiArg = ChoirInvite;
export type GetCurrentChoirApiResponse =
  /** status 200 The choir, if there is one. */ CurrentChoir;
export type GetCurrentChoirApiArg = void;
export type RenameChoirApiResponse = /** status 200 The choir. */ Choir;
export type RenameChoirApiArg = {
  choirId: Uuid;
  choirDetails: ChoirDetails;
};
export type CloseChoirApiResponse = unknown;
export type CloseChoirApiArg = Uuid;
export type ReplaceInviteCodeApiResponse =
  /** status 200 The choir with its new code. */ Choir;
export type ReplaceInviteCodeApiArg = Uuid;
export type RemoveChoirMemberApiResponse = unknown;
export type RemoveChoirMemberApiArg = {
  choirId: Uuid;
  userId: Uuid;
};
export type ListLinkHostsApiResponse =
  /** status 200 The sites. */ LinkHostList;
export type ListLinkHostsApiArg = void;
export type PreviewLinkApiResponse =
  /** status 200 The link's metadata. */ LinkPreview;
export type PreviewLinkApiArg = LinkPreviewRequest;
export type VerifyPurchaseApiResponse =
  /** status 200 The account with the purchase applied. */ Account;
export type VerifyPurchaseApiArg = PurchaseReceipt;
export type StreamEventsApiResponse = unknown;
export type StreamEventsApiArg = void;
export type SignInCodeReceipt = {
  expiresInSec: number;
  /** How long the app waits before it offers to send another code. */
  resendAfterSec: number;
};
export type ErrorCode =
  | 'invalid_request'
  | 'request_too_large'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'rate_limited'
  | 'unavailable'
  | 'internal'
  | 'email_invalid'
  | 'mail_unavailable'
  | 'code_incorrect'
  | 'code_expired'
  | 'code_attempts_exceeded'
  | 'social_unavailable'
  | 'social_sign_in_failed'
  | 'weekly_quota_exhausted'
  | 'fair_use_reached'
  | 'link_requires_plan'
  | 'harmony_requires_plan'
  | 'choir_plan_required'
  | 'upload_limit_reached'
  | 'upload_incomplete'
  | 'chunk_out_of_order'
  | 'storage_unavailable'
  | 'sheet_read_only'
  | 'sheet_deleted'
  | 'storage_limit_reached'
  | 'harmony_failed'
  | 'invite_code_invalid'
  | 'choir_full'
  | 'choir_inactive'
  | 'already_in_choir'
  | 'not_in_choir'
  | 'link_unreadable'
  | 'link_protected'
  | 'purchase_invalid'
  | 'purchase_pending'
  | 'purchase_claimed'
  | 'store_unavailable';
export type ApiError = {
  code: ErrorCode;
  /** For developers. The app words the error from `code`. */
  message: string;
};
export type Email = string;
export type SignInCodeRequest = {
  email: Email;
};
export type Timestamp = string;
export type Uuid = string;
export type Name = string;
export type Plan = 'free' | 'pro' | 'choir_director' | 'choir_member';
export type ChoirRole = 'director' | 'member';
export type AccountChoir = {
  id: Uuid;
  name: Name;
  role: ChoirRole;
  active: boolean;
};
export type TimeZone = string;
export type ChargeSource = 'weekly' | 'credit' | 'pro' | 'choir' | 'trial';
export type Refusal =
  | 'weekly_quota_exhausted'
  | 'fair_use_reached'
  | 'link_requires_plan'
  | 'harmony_requires_plan'
  | 'not_in_choir'
  | 'choir_inactive';
export type Allowance = {
  chargedFrom?: ChargeSource;
  refusal?: Refusal;
};
export type Allowances = {
  recording: Allowance;
  link: Allowance;
  harmonise: Allowance;
  choirRecording: Allowance;
  choirLink: Allowance;
  choirHarmonise: Allowance;
};
export type Account = {
  id: Uuid;
  email: Email;
  displayName: Name;
  plan: Plan;
  /** When the caller's own subscription renews or ends. */
  planExpiresAt?: string;
  choir?: AccountChoir;
  timeZone: TimeZone;
  /** The Monday on which the quota week began. */
  weekStart: string;
  quotaResetsAt: Timestamp;
  /** 3, or the fair-use cap of 60 with a subscription. */
  weeklyLimit: number;
  /** This week's count against `weeklyLimit`. */
  transcriptionsUsed: number;
  transcriptionsLeft: number;
  songCredits: number;
  harmonyTrialUsed: boolean;
  storageUsedBytes: number;
  allowances: Allowances;
  createdAt: Timestamp;
};
export type Session = {
  token: string;
  expiresAt: Timestamp;
  account: Account;
};
export type SignInCodeVerification = {
  email: Email;
  code: string;
  timeZone: TimeZone;
};
export type SocialSignIn = {
  code: string;
  codeVerifier: string;
  timeZone: TimeZone;
};
export type SocialProvider = 'google' | 'apple';
export type SocialProviderList = {
  providers: SocialProvider[];
};
export type AccountUpdate = {
  displayName?: Name;
  timeZone?: TimeZone;
};
export type PushToken = {
  platform: 'ios' | 'android';
  /** The APNs device token in hexadecimal, or the FCM registration token. */
  token: string;
};
export type Upload = {
  mediaKey: Uuid;
  sizeBytes: number;
  chunkSizeBytes: number;
  chunkCount: number;
  /** Also the index of the next chunk to send. */
  receivedChunkCount: number;
};
export type NewUpload = {
  mediaKey: Uuid;
  /** At most 200 MiB. */
  sizeBytes: number;
};
export type JobState = 'queued' | 'uploading' | 'analysing' | 'done' | 'failed';
export type JobSource = 'mic' | 'upload' | 'link';
export type Heading = string;
export type JobError =
  | 'no_notes'
  | 'unreadable_media'
  | 'no_audio_track'
  | 'link_unreadable'
  | 'analysis_failed'
  | 'cancelled';
export type HymnOffer = {
  hymnId: string;
  title: Heading;
  similarity: number;
  /** Other hymns that are sung to the same tune. */
  otherTexts: {
    hymnId: string;
    title: Heading;
  }[];
};
export type Job = {
  id: Uuid;
  /** The sheet exists when `state` is `done`. */
  sheetId: string;
  state: JobState;
  progress: number;
  /** The job needs the user's attention: it is unfinished, has failed or has a hymn offer, and has not been dismissed. */
  open: boolean;
  source: JobSource;
  title: Heading;
  mediaKey?: Uuid;
  separateParts: boolean;
  forChoir: boolean;
  error?: JobError;
  chargedFrom: ChargeSource;
  refunded: boolean;
  hymnOffer?: HymnOffer;
  /** Increases with every change, so that a late response can be ignored. */
  revision: number;
  createdAt: Timestamp;
};
export type JobList = {
  jobs: Job[];
};
export type Url = string;
export type Seconds = number;
export type LanguageTag = string;
export type NewJob = {
  id: Uuid;
  source: JobSource;
  title: Heading;
  mediaKey?: Uuid;
  sourceUrl?: Url;
  excerptStartSec: Seconds;
  /** At most 180 seconds after the start. It may lie past the end of the audio. */
  excerptEndSec: number;
  separateParts: boolean;
  /** Share the sheet with the caller's choir, and use the choir's entitlement. */
  forChoir: boolean;
  /** Typed words to set under the notes. */
  words?: string;
  lyricsLang?: LanguageTag;
};
export type HymnAnswer = {
  accepted: boolean;
};
export type Revision = number;
export type OwnerId = string;
export type SheetSource =
  'mic' | 'upload' | 'link' | 'import' | 'typed' | 'hymn';
export type PartName = 'melody' | 'S' | 'A' | 'T' | 'B';
export type Transposition = number;
export type PitchClass = number;
export type Mode = 'major' | 'minor';
export type Fifths = number;
export type KeyCandidate = {
  tonic: PitchClass;
  mode: Mode;
  confidence: number;
};
export type TimeSig = string;
export type Key = {
  tonic: PitchClass;
  mode: Mode;
  fifths?: Fifths;
};
export type Bar = {
  number: number;
  durationBeats: number;
  timeSig?: TimeSig;
  key?: Key;
  repeatStart?: boolean;
  repeatEnd?: boolean;
  endings?: number[];
  segno?: boolean;
  fine?: boolean;
  jump?: 'daCapo' | 'dalSegno';
};
export type Note = {
  bar: number;
  beat: number;
  durationBeats: number;
  midiPitch: number | null;
  tie: boolean;
  syllable?: string;
  laterSyllables?: string[];
  slur?: boolean;
  fermata?: boolean;
  lineEnd?: boolean;
  spelling?: 'C' | 'D' | 'E' | 'F' | 'G' | 'A' | 'B';
  confidence?: number;
  recordingSec?: Seconds;
};
export type Part = {
  name: PartName;
  generated: boolean;
  notes: Note[];
};
export type Score = {
  keyTonic: PitchClass;
  mode: Mode;
  keyFifths?: Fifths;
  keyCandidates: KeyCandidate[];
  keyConfirmed?: boolean;
  timeSig: TimeSig;
  tempoBpm: number;
  bars: Bar[];
  parts: Part[];
  lyricsLang: LanguageTag;
  extraVerses?: string[];
};
export type LostVersionId = string;
export type SheetSummary = {
  id: Uuid;
  revision: Revision;
  formatVersion: number;
  ownerId: OwnerId;
  choirId?: Uuid;
  title: Heading;
  source: SheetSource;
  partNames: PartName[];
  transposeSemitones: Transposition;
  opening: Score;
  readOnly: boolean;
  canDelete: boolean;
  lostVersionId?: LostVersionId;
  updatedAt: Timestamp;
};
export type SheetPage = {
  sheets: SheetSummary[];
  /** Sheets that were deleted, or that the caller may no longer read. */
  removedIds: Uuid[];
  cursor: number;
  hasMore: boolean;
};
export type Sheet = Score & {
  formatVersion: number;
  id: Uuid;
  ownerId?: OwnerId;
  choirId?: Uuid;
  title: Heading;
  tune?: Heading;
  metre?: Heading;
  credits?: string[];
  source: SheetSource;
  sourceUrl?: Url;
  excerptStartSec: Seconds;
  excerptEndSec: Seconds;
  hasRecording?: boolean;
  transposeSemitones: Transposition;
  readOnly: boolean;
  updatedAt: Timestamp;
  deleted: boolean;
};
export type SheetDocument = {
  sheet: Sheet;
  revision: Revision;
  canDelete: boolean;
  lostVersionId?: LostVersionId;
};
export type EditSequence = number;
export type SheetField =
  | 'title'
  | 'tune'
  | 'metre'
  | 'credits'
  | 'key'
  | 'tempoBpm'
  | 'transposeSemitones'
  | 'lyricsLang'
  | 'extraVerses'
  | 'bars'
  | 'melody'
  | 'S'
  | 'A'
  | 'T'
  | 'B';
export type EditAge = number;
export type SheetChange = {
  field: SheetField;
  ageMs: EditAge;
};
export type SheetEdit = {
  deviceId: Uuid;
  sequence: EditSequence;
  /** The `revision` from which the device's copy descends, or 0 for a new sheet. */
  baseRevision: number;
  /** Every change that the server has not yet acknowledged. */
  changes: SheetChange[];
  sheet: Sheet;
};
export type SheetVersion = {
  id: Uuid;
  /** What another edit replaced. */
  fields: SheetField[];
  isMine: boolean;
  editedAt: Timestamp;
  expiresAt: Timestamp;
};
export type SheetVersionList = {
  versions: SheetVersion[];
};
export type Harmony = {
  /** S (the given top part), A, T and B. They replace the score's `parts`. */
  parts: Part[];
  chargedFrom: ChargeSource;
};
export type HarmonyRequest = {
  score: Score;
  /** The sheet that the score belongs to. A choir's sheet uses the choir's entitlement. */
  sheetId?: string;
};
export type InviteCode = string;
export type ChoirMember = {
  id: Uuid;
  displayName: Name;
  joinedAt: Timestamp;
};
export type Choir = {
  id: Uuid;
  name: Name;
  role: ChoirRole;
  /** False while the director's plan has ended. Members then have read-only copies, and receive neither `directorId` nor `directorName`. */
  active: boolean;
  directorId?: Uuid;
  directorName?: Name;
  inviteCode?: InviteCode;
  inviteUrl?: Url;
  memberIds: Uuid[];
  /** In order of joining, without the director. */
  members: ChoirMember[];
  memberLimit: number;
  createdAt: Timestamp;
};
export type ChoirDetails = {
  name: Name;
};
export type ChoirInvite = {
  inviteCode: InviteCode;
};
export type CurrentChoir = {
  choir?: Choir;
};
export type LinkHost = {
  name: Name;
  /** A link's host is one of these or a subdomain of one. */
  domains: string[];
};
export type LinkHostList = {
  hosts: LinkHost[];
};
export type LinkPreview = {
  url: Url;
  hostName: Name;
  title: Heading;
  /** Absent when the site does not state it. */
  durationSec?: number;
};
export type LinkPreviewRequest = {
  url: Url;
  forChoir: boolean;
};
export type ProductId = 'dohray.pro' | 'dohray.choir' | 'dohray.song';
export type PurchaseReceipt = {
  store: 'apple' | 'google';
  productId: ProductId;
  /** Apple's transaction id, or Google's purchase token. */
  storeTxId: string;
};
export type EventSubscription = {
  token: string;
};
export type ServerEvent = {
  type: 'ready' | 'heartbeat' | 'job' | 'sheets' | 'account' | 'choir';
  job?: Job;
};
export const {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRenewSessionMutation,
  useSignOutMutation,
  useCompleteSocialSignInMutation,
  useListSocialProvidersQuery,
  useGetAccountMutation,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useRegisterPushTokenMutation,
  useCreateUploadMutation,
  useDeleteUploadMutation,
  useListJobsMutation,
  useCreateJobMutation,
  useGetJobMutation,
  useDismissJobMutation,
  useAnswerHymnOfferMutation,
  useListSheetsMutation,
  useSaveSheetMutation,
  useGetSheetMutation,
  useDeleteSheetMutation,
  useShareSheetMutation,
  useUnshareSheetMutation,
  useListSheetVersionsQuery,
  useGetSheetVersionMutation,
  useDismissLostEditNoticeMutation,
  useHarmoniseScoreMutation,
  useCreateChoirMutation,
  useJoinChoirMutation,
  useGetCurrentChoirQuery,
  useRenameChoirMutation,
  useCloseChoirMutation,
  useReplaceInviteCodeMutation,
  useRemoveChoirMemberMutation,
  useListLinkHostsQuery,
  usePreviewLinkMutation,
  useVerifyPurchaseMutation,
  useStreamEventsQuery,
} = injectedRtkApi;
