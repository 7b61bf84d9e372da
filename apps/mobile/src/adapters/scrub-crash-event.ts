import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const IDENTIFIER_PATTERN = /^[\w$.<>]{1,100}$/;
const SCRIPT_PATH_PATTERN = /^\S+\.(bundle|jsbundle|[jt]sx?)$/;

/**
 * Copies only fields that cannot hold user content. An error's message can quote a title or an
 * address, so a report identifies the error by its type and stack.
 */
export function scrubCrashEvent(event: ErrorEvent): ErrorEvent {
  const { operationName, rejectionCode } = event.tags ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    debug_meta: event.debug_meta,
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
    ...(operationName !== undefined && {
      message: `${String(operationName)} was rejected: ${String(rejectionCode)}`,
      tags: { operationName, rejectionCode },
    }),
  };
}

function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  return {
    type: getIdentifier(type) ?? 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.filter(isScriptFrame).map(scrubFrame) },
  };
}

/** The stack parser also reads the lines of a multi-line message, and can take one for a frame. */
function isScriptFrame({ filename = '', lineno }: StackFrame): boolean {
  return lineno !== undefined && SCRIPT_PATH_PATTERN.test(filename);
}

function scrubFrame(frame: StackFrame): StackFrame {
  const { filename, lineno, colno, in_app } = frame;
  return { function: getIdentifier(frame.function), filename, lineno, colno, in_app };
}

function getIdentifier(text: string | undefined): string | undefined {
  return text !== undefined && IDENTIFIER_PATTERN.test(text) ? text : undefined;
}
