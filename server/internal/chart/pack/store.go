package pack

// Store gives access to the current pack under DATA_DIR.
type Store struct{}
