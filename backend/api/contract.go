// Package contract embeds the OpenAPI document. Its source is one file per feature in source/.
package contract

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate sh -c "go run github.com/mikefarah/yq/v4@v4.54.3 eval-all --from-file merge.yq source/_common.yaml source/[a-z]*.yaml > openapi.yaml"
//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses openapi.yaml on its first call and returns the same document afterwards.
var LoadDocument = sync.OnceValues(func() (*openapi3.T, error) {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return document, nil
})
