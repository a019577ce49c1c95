package testutil

import "sync"

// SendConcurrently starts requestCount calls of send at once and counts their responses by status.
func SendConcurrently(requestCount int, send func(index int) *Response) map[int]int {
	var (
		calls          sync.WaitGroup
		mutex          sync.Mutex
		countsByStatus = map[int]int{}
	)
	for index := range requestCount {
		calls.Go(func() {
			status := send(index).Status
			mutex.Lock()
			defer mutex.Unlock()
			countsByStatus[status]++
		})
	}
	calls.Wait()
	return countsByStatus
}
