// Package contracttest holds the tests that walk every operation in openapi.yaml. Each feature
// supplies a valid request for each of its operations, in its own file. An operation without one
// fails the walk.
package contracttest
