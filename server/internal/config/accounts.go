package config

// Accounts holds the accounts settings.
type Accounts struct {
	SessionSecret string `env:"SESSION_SECRET"`
	// PublicURL is the address at which users' phones reach this server. Sign-in links start with it.
	PublicURL  string `env:"PUBLIC_URL"`
	AppLinkURL string `env:"APP_LINK_URL" envDefault:"leadline://sign-in/link"`
	BcryptCost int    `env:"BCRYPT_COST" envDefault:"12"`

	// The limits count requests per 15 minutes. 0 turns a limit off.
	RequestsPerClient   int `env:"AUTH_REQUESTS_PER_CLIENT" envDefault:"100"`
	PasswordsPerAddress int `env:"AUTH_PASSWORDS_PER_ADDRESS" envDefault:"10"`
	LinksPerAddress     int `env:"AUTH_LINKS_PER_ADDRESS" envDefault:"5"`

	MailFrom     string `env:"MAIL_FROM"`
	SMTPHost     string `env:"SMTP_HOST"`
	SMTPPort     int    `env:"SMTP_PORT" envDefault:"587"`
	SMTPSecurity string `env:"SMTP_SECURITY" envDefault:"starttls"`
	SMTPUsername string `env:"SMTP_USERNAME"`
	SMTPPassword string `env:"SMTP_PASSWORD"`
}
