package ais

import "strings"

// bitString holds one bit per element, most significant first.
type bitString []byte

func (b bitString) readUnsigned(offset, width int) int {
	value := 0
	for _, bit := range b[offset : offset+width] {
		value = value<<1 | int(bit)
	}
	return value
}

func (b bitString) readSigned(offset, width int) int {
	return b.readUnsigned(offset, width) - int(b[offset])<<width
}

// readText reads six-bit ASCII. The text ends at "@" or at the end of the payload.
func (b bitString) readText(offset, maxLength int) string {
	text := make([]byte, 0, maxLength)
	for ; len(text) < maxLength && offset+6 <= len(b); offset += 6 {
		code := byte(b.readUnsigned(offset, 6))
		if code == 0 {
			break
		}
		if code < 32 {
			code += 64
		}
		text = append(text, code)
	}
	return strings.TrimSpace(string(text))
}
