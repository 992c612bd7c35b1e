/** Holds every call, reply and timer as a pending event, so that a seed decides their order. */
import { DomainError } from '@marmar/domain';

const FAULTS = ['request-lost', 'reply-lost', 'timeout', ...Array(7).fill(null)];

export function createNetwork(pickOne) {
  const pendingEvents = new Set();
  let isReliable = false;

  function sendCall(execute) {
    const fault = isReliable ? null : pickOne(FAULTS);
    return new Promise((resolve, reject) => {
      const failCall = () => reject(new DomainError('unreachable', fault));
      // After a timeout the call can still reach the server, behind later ones.
      if (fault === 'request-lost' || fault === 'timeout') pendingEvents.add(failCall);
      if (fault === 'request-lost') return;
      pendingEvents.add(async () => {
        const deliverReply = await execute().then(
          (result) => () => resolve(result),
          (error) => {
            if (!error.details) throw error;
            const { code = error.code } = error.details;
            return () => reject(new DomainError(code, error.message, error.details));
          },
        );
        pendingEvents.add(fault ? failCall : deliverReply);
      });
    });
  }

  return {
    sendCall,
    timers: {
      setTimeout(callback) {
        const event = () => void callback();
        pendingEvents.add(event);
        return event;
      },
      clearTimeout: (event) => pendingEvents.delete(event),
    },
    hasPendingEvents: () => pendingEvents.size > 0,
    async runNextEvent() {
      if (pendingEvents.size === 0) return;
      const event = pickOne([...pendingEvents]);
      pendingEvents.delete(event);
      await event();
    },
    stopFaults() {
      isReliable = true;
    },
  };
}
