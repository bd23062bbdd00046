// Package apierror defines the errors that cross the API as stable codes.
package apierror

import (
	"errors"
	"fmt"
)

// Code is a value of the ErrorCode schema.
type Code string

// The codes. docs/api.md gives the status of each.
const (
	InvalidRequest  Code = "invalid_request"
	RequestTooLarge Code = "request_too_large"
	Unauthenticated Code = "unauthenticated"
	Forbidden       Code = "forbidden"
	NotFound        Code = "not_found"
	RateLimited     Code = "rate_limited"
	Unavailable     Code = "unavailable"
	Internal        Code = "internal"

	EmailInvalid         Code = "email_invalid"
	MailUnavailable      Code = "mail_unavailable"
	CodeIncorrect        Code = "code_incorrect"
	CodeExpired          Code = "code_expired"
	CodeAttemptsExceeded Code = "code_attempts_exceeded"
	SocialUnavailable    Code = "social_unavailable"
	SocialSignInFailed   Code = "social_sign_in_failed"

	WeeklyQuotaExhausted Code = "weekly_quota_exhausted"
	FairUseReached       Code = "fair_use_reached"
	LinkRequiresPlan     Code = "link_requires_plan"
	HarmonyRequiresPlan  Code = "harmony_requires_plan"
	ChoirPlanRequired    Code = "choir_plan_required"

	UploadLimitReached Code = "upload_limit_reached"
	UploadIncomplete   Code = "upload_incomplete"
	ChunkOutOfOrder    Code = "chunk_out_of_order"
	StorageUnavailable Code = "storage_unavailable"

	SheetReadOnly       Code = "sheet_read_only"
	SheetDeleted        Code = "sheet_deleted"
	StorageLimitReached Code = "storage_limit_reached"
	HarmonyFailed       Code = "harmony_failed"

	InviteCodeInvalid Code = "invite_code_invalid"
	ChoirFull         Code = "choir_full"
	ChoirInactive     Code = "choir_inactive"
	AlreadyInChoir    Code = "already_in_choir"
	NotInChoir        Code = "not_in_choir"

	LinkUnreadable Code = "link_unreadable"
	LinkProtected  Code = "link_protected"

	PurchaseInvalid  Code = "purchase_invalid"
	PurchasePending  Code = "purchase_pending"
	PurchaseClaimed  Code = "purchase_claimed"
	StoreUnavailable Code = "store_unavailable"
)

// Error is a failure that the client may see. Cause is only logged.
type Error struct {
	Code    Code
	Message string
	Cause   error
}

// New returns an Error with a formatted message.
func New(code Code, format string, arguments ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// Wrap returns an Error that hides cause from the client.
func Wrap(code Code, message string, cause error) error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// HasCode reports whether err is or wraps an Error with the code.
func HasCode(err error, code Code) bool {
	apiError, ok := errors.AsType[*Error](err)
	return ok && apiError.Code == code
}

func (e *Error) Error() string {
	if e.Cause == nil {
		return e.Message
	}
	return e.Message + ": " + e.Cause.Error()
}

func (e *Error) Unwrap() error {
	return e.Cause
}
