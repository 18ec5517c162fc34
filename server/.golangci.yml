version: "2"
linters:
  default: standard
  enable: [bodyclose, depguard, errorlint, nilerr, unconvert]
  settings:
    depguard:
      rules:
        production:
          files: ["**/cmd/**", "**/internal/**", "!$test"]
          deny:
            - pkg: leadline/server/dev
              desc: production code must not import development stand-ins
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt]
