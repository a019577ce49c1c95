version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - durationcheck
    - errname
    - errorlint
    - exhaustive
    - forbidigo
    - gocritic
    - modernize
    - nilerr
    - nolintlint
    - predeclared
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
    - usetesting
    - wastedassign
  settings:
    depguard:
      rules:
        production:
          files:
            ['**/backend/cmd/**', '**/backend/internal/**', '!$test', '!**/internal/testutil/**']
          deny:
            - { pkg: kinstay/dev, desc: production code must build without dev/ }
            - { pkg: kinstay/internal/testutil, desc: it imports dev/ }
    exhaustive:
      default-signifies-exhaustive: true
    forbidigo:
      analyze-types: true
      forbid:
        - { pattern: '^time\.(Now|Since|Until)$', msg: read the time from the injected clock }
        - { pattern: '^time\.Sleep$', msg: wait for a condition instead }
    gocritic:
      # It misreads a copy within one image.
      disabled-checks: [dupArg]
    nolintlint:
      require-explanation: true
      require-specific: true
  exclusions:
    presets: [std-error-handling]
    rules:
      # Network deadlines and request durations follow the system clock.
      - { path: '(socket|middleware)\.go$', linters: [forbidigo] }
      - { path: '^benchmark/', linters: [forbidigo] }

formatters:
  enable: [gofmt]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
