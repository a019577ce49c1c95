// Package invarianttest applies random creates, edits and cancels through the API, and checks after
// each one what must always hold. The seed is fixed; pass -rapid.seed and -rapid.checks to try others.
package invarianttest
