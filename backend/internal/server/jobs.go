package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/robfig/cron/v3"
)

// job is background work that is safe to run at any time and on several instances at once.
type job struct {
	name string
	// schedule is a robfig/cron expression.
	schedule string
	run      func(ctx context.Context) error
}

// RunJobs runs every job once, in order, whatever its schedule.
func (s *Server) RunJobs(ctx context.Context) error {
	var errs []error
	for _, job := range s.jobs {
		if err := job.run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("run job %q: %w", job.name, err))
		}
	}
	return errors.Join(errs...)
}

// scheduleJobs runs each job on its schedule until ctx ends, then waits for those still running.
func (s *Server) scheduleJobs(ctx context.Context) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(s.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	for _, job := range s.jobs {
		_, err := scheduler.AddFunc(job.schedule, func() {
			if err := job.run(ctx); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "job", job.name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %q: %w", job.name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}
