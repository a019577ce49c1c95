package: api
output: ../internal/api/api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
  # Makes allOf embed the referenced struct, so that one function converts the shared fields.
  schema-merging-behavior: v1
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # Keeps the schemas of the excluded operations, which are plain Gin routes.
  skip-prune: true
  exclude-operation-ids:
    - getGuestPage
    - getGuestPhoto
    - getMedia
    - openEventStream
    - uploadMedia
