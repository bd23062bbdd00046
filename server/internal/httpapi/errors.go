package httpapi

import (
	"cmp"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"dohray/server/internal/apierror"
)

var statusByCode = map[apierror.Code]int{
	apierror.InvalidRequest:       http.StatusBadRequest,
	apierror.EmailInvalid:         http.StatusBadRequest,
	apierror.CodeIncorrect:        http.StatusBadRequest,
	apierror.CodeExpired:          http.StatusBadRequest,
	apierror.CodeAttemptsExceeded: http.StatusBadRequest,
	apierror.SocialSignInFailed:   http.StatusBadRequest,

	apierror.Unauthenticated: http.StatusUnauthorized,

	apierror.WeeklyQuotaExhausted: http.StatusPaymentRequired,
	apierror.FairUseReached:       http.StatusPaymentRequired,
	apierror.LinkRequiresPlan:     http.StatusPaymentRequired,
	apierror.HarmonyRequiresPlan:  http.StatusPaymentRequired,
	apierror.ChoirPlanRequired:    http.StatusPaymentRequired,

	apierror.Forbidden:     http.StatusForbidden,
	apierror.SheetReadOnly: http.StatusForbidden,
	apierror.NotInChoir:    http.StatusForbidden,

	apierror.NotFound:          http.StatusNotFound,
	apierror.InviteCodeInvalid: http.StatusNotFound,

	apierror.UploadLimitReached:  http.StatusConflict,
	apierror.UploadIncomplete:    http.StatusConflict,
	apierror.ChunkOutOfOrder:     http.StatusConflict,
	apierror.StorageLimitReached: http.StatusConflict,
	apierror.ChoirFull:           http.StatusConflict,
	apierror.ChoirInactive:       http.StatusConflict,
	apierror.AlreadyInChoir:      http.StatusConflict,
	apierror.PurchasePending:     http.StatusConflict,
	apierror.PurchaseClaimed:     http.StatusConflict,

	apierror.SheetDeleted:    http.StatusGone,
	apierror.RequestTooLarge: http.StatusRequestEntityTooLarge,

	apierror.HarmonyFailed:   http.StatusUnprocessableEntity,
	apierror.LinkUnreadable:  http.StatusUnprocessableEntity,
	apierror.LinkProtected:   http.StatusUnprocessableEntity,
	apierror.PurchaseInvalid: http.StatusUnprocessableEntity,

	apierror.RateLimited: http.StatusTooManyRequests,
	apierror.Internal:    http.StatusInternalServerError,

	apierror.Unavailable:        http.StatusServiceUnavailable,
	apierror.MailUnavailable:    http.StatusServiceUnavailable,
	apierror.SocialUnavailable:  http.StatusServiceUnavailable,
	apierror.StorageUnavailable: http.StatusServiceUnavailable,
	apierror.StoreUnavailable:   http.StatusServiceUnavailable,
}

// WriteError ends the request with err. The client sees only an apierror.Error's
// code and message; logRequest logs the rest.
func WriteError(c *gin.Context, err error) {
	_ = c.Error(err) // It returns its argument.
	c.Abort()
	if c.Writer.Written() {
		return
	}
	body := APIError{Code: apierror.Internal, Message: "the server failed to handle the request"}
	if apiError, ok := errors.AsType[*apierror.Error](err); ok {
		body = APIError{Code: apiError.Code, Message: apiError.Message}
	}
	c.JSON(cmp.Or(statusByCode[body.Code], http.StatusInternalServerError), body)
}

func writeInvalidRequest(c *gin.Context, err error) {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		WriteError(c, apierror.New(apierror.RequestTooLarge, "the body exceeds %d bytes", tooLarge.Limit))
		return
	}
	WriteError(c, apierror.New(apierror.InvalidRequest, "%.500s", err))
}

func recoverPanic(c *gin.Context, value any) {
	WriteError(c, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
}
