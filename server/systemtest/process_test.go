//go:build system

package systemtest

import (
	"bytes"
	"fmt"
	"math/rand/v2"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/sys/unix"
)

const (
	maxLoggedOutputBytes = 8000
	// Ports come from below the ephemeral range, so that a restarted server finds
	// its port still free.
	firstPort = 20_000
	portCount = 10_000
	// clockTick is the unit of the times in /proc/PID/stat.
	clockTick = 10 * time.Millisecond
)

var (
	portOffset        = rand.IntN(portCount)
	triedPortCount    atomic.Int64
	peakMemoryPattern = regexp.MustCompile(`VmHWM:\s*(\d+) kB`)
	// statPattern captures pid, ppid, and the four fields from utime to cstime.
	statPattern = regexp.MustCompile(`^(\d+) \(.*\) \S (\d+)(?: \S+){9}((?: \d+){4})`)
)

func findFreePort() string {
	for {
		port := strconv.Itoa(firstPort + (portOffset+int(triedPortCount.Add(1)))%portCount)
		if listener, err := net.Listen("tcp", "127.0.0.1:"+port); err == nil {
			listener.Close()
			return port
		}
	}
}

// process is a child that is killed, with its own children, when the test ends.
type process struct {
	t       testing.TB
	command *exec.Cmd
}

func startProcess(t testing.TB, command *exec.Cmd, credential *syscall.Credential) *process {
	var output bytes.Buffer
	command.Stdout, command.Stderr = &output, &output
	command.SysProcAttr = &syscall.SysProcAttr{Setpgid: true, Pdeathsig: syscall.SIGKILL, Credential: credential}
	require.NoError(t, command.Start())
	started := &process{t: t, command: command}
	t.Cleanup(func() {
		started.stop(syscall.SIGKILL)
		if t.Failed() {
			t.Logf("%s:\n%s", command, output.Bytes()[max(output.Len()-maxLoggedOutputBytes, 0):])
		}
	})
	return started
}

func (p *process) stop(signal syscall.Signal) {
	if p.command.ProcessState == nil {
		require.NoError(p.t, syscall.Kill(-p.command.Process.Pid, signal))
		_ = p.command.Wait() // The signal makes it fail.
	}
}

// limitFileSize makes longer writes fail part-way, as they do on a full disk.
// Unlike mounting a small file system, it needs no privileges.
func (p *process) limitFileSize(maxBytes uint64) {
	limit := unix.Rlimit{Cur: maxBytes, Max: unix.RLIM_INFINITY}
	require.NoError(p.t, unix.Prlimit(p.command.Process.Pid, unix.RLIMIT_FSIZE, &limit, nil))
}

func (p *process) getPeakMemoryMB() float64 {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	require.NoError(p.t, err)
	kilobytes, err := strconv.ParseFloat(string(peakMemoryPattern.FindSubmatch(status)[1]), 64)
	require.NoError(p.t, err)
	return kilobytes / 1024
}

// getCPUTime returns the user and system time of the process and its children.
func (p *process) getCPUTime() time.Duration {
	paths, err := filepath.Glob("/proc/[0-9]*/stat")
	require.NoError(p.t, err)
	processID := strconv.Itoa(p.command.Process.Pid)
	var total time.Duration
	for _, path := range paths {
		stat, _ := os.ReadFile(path) // A process that has ended matches nothing.
		match := statPattern.FindStringSubmatch(string(stat))
		if match == nil || (match[1] != processID && match[2] != processID) {
			continue
		}
		for field := range strings.FieldsSeq(match[3]) {
			tickCount, err := strconv.Atoi(field)
			require.NoError(p.t, err)
			total += time.Duration(tickCount) * clockTick
		}
	}
	return total
}

// getOwnCPUTime returns the user and system time of the test process alone.
func getOwnCPUTime(t testing.TB) time.Duration {
	var usage unix.Rusage
	require.NoError(t, unix.Getrusage(unix.RUSAGE_SELF, &usage))
	return time.Duration(usage.Utime.Nano() + usage.Stime.Nano())
}
