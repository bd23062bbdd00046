export const errors = {
  offline: 'We can’t reach Dohray. Check your connection and try again.',
  app_outdated:
    'This sheet was made with a newer Dohray. Update the app to open it.',
  recording_missing:
    'This recording is no longer on the phone. Please record it again.',
  unknown: 'Something went wrong. Please try again.',

  invalid_request: 'Dohray couldn’t accept that. Check it and try again.',
  request_too_large: 'That is too large to send.',
  unauthenticated: 'Please sign in again to carry on.',
  forbidden: 'You don’t have permission to do that.',
  not_found:
    'We couldn’t find it. It may have been deleted, or is no longer shared with you.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
  unavailable: 'Dohray is unavailable just now. Please try again shortly.',
  internal: 'Something went wrong on our side. Please try again.',

  email_invalid: 'Enter an email address, like ada@example.com.',
  mail_unavailable: 'We couldn’t send the email. Please try again shortly.',
  code_incorrect: 'That code isn’t right. Check the email and try again.',
  code_expired: 'That code has expired. Ask for a new one.',
  code_attempts_exceeded: 'Too many wrong codes. Ask for a new one.',
  social_unavailable:
    'That way of signing in is unavailable. Use your email instead.',
  social_sign_in_failed:
    'We couldn’t sign you in. Try again, or use your email.',

  weekly_quota_exhausted:
    'You’ve used this week’s free songs. More arrive on Monday.',
  fair_use_reached:
    'You’ve reached this week’s limit of songs. It starts again on Monday.',
  link_requires_plan: 'Songs from a link need Pro or a bought song.',
  harmony_requires_plan: 'You’ve had your free try. Harmonise is part of Pro.',
  choir_plan_required: 'Starting a choir needs the choir plan.',

  upload_limit_reached:
    'You have too many unfinished uploads. Please try again later.',
  upload_incomplete: 'The recording didn’t arrive whole. We’ll send the rest.',
  chunk_out_of_order:
    'The upload was interrupted. We’ll pick up where it stopped.',
  storage_unavailable:
    'We can’t take recordings just now. Please try again shortly.',

  sheet_read_only:
    'This sheet is read-only. Copy it to your library to change it.',
  sheet_deleted: 'This sheet was deleted on another phone.',
  storage_limit_reached:
    'There’s no room for more sheets. Delete some that you no longer need, and try again.',
  harmony_failed: 'We couldn’t find a harmony for this tune.',

  invite_code_invalid:
    'That code doesn’t match a choir. Check it with your director.',
  choir_full: 'Choir is full',
  choir_inactive: 'This choir’s plan has ended.',
  already_in_choir:
    'You’re already in a choir. Leave it before you join another.',
  not_in_choir: 'You’re not in a choir yet.',

  link_unreadable: 'This link can’t be read',
  link_protected:
    'This link can’t be read. Record the song or upload a file instead.',

  purchase_invalid: 'The store didn’t confirm this purchase.',
  purchase_pending: 'The store is still confirming your payment.',
  purchase_claimed: 'This purchase belongs to another Dohray account.',
  store_unavailable:
    'We can’t reach the store just now. Please try again later.',
} as const;
