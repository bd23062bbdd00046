package: httpapi
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
output-options:
  # The WebSocket handler needs the raw connection, and still uses the models.
  exclude-operation-ids: [streamEvents]
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  prefer-skip-optional-pointer-with-omitzero: true
additional-imports:
  - package: dohray/server/internal/apierror
  - package: dohray/server/internal/billing
  - package: dohray/server/internal/choir
  - package: dohray/server/internal/event
  - package: dohray/server/internal/job
  - package: dohray/server/internal/membership
  - package: dohray/server/internal/quota
  - package: dohray/server/internal/score
  - package: dohray/server/internal/sheet
