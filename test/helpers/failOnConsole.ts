import { format } from 'node:util';

const messages = [];

function recordMessage(...values) {
  messages.push(format(...values));
}

/** Returns the warnings and errors logged so far, which then no longer fail the test. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

// jest.restoreAllMocks() in a test would remove a spy, so these are assignments.
console.warn = recordMessage;
console.error = recordMessage;

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console.warn or console.error:\n${takeConsoleMessages().join('\n')}`,
    );
  }
});
