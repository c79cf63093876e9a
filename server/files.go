// Package server embeds the files that the API serves unchanged.
package server

import _ "embed"

// Contract is the OpenAPI document.
//
//go:embed openapi.yaml
var Contract []byte

// PrivacyPage is the HTML served at /privacy.
//
//go:embed static/privacy.html
var PrivacyPage []byte
