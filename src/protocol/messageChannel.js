import {createFrameDecoder, createFrameEncoder} from './frameCodec.js';
import {createListenerSet} from '../domain/listenerSet.js';

/** Sends and receives whole messages over the frames of `connection`. */
export const createMessageChannel = connection => {
  const encoder = createFrameEncoder();
  const decoder = createFrameDecoder();
  const messageListeners = createListenerSet();

  connection.addFrameListener(frame => {
    const message = decoder.decodeFrame(frame);
    if (message !== null) {
      messageListeners.notifyListeners(message);
    }
  });

  /** Resolves when the last frame is written. Calls must not overlap. */
  const sendMessage = async message => {
    for (const frame of encoder.encodeMessage(message, connection.getMaxFrameBytes())) {
      await connection.writeFrame(frame);
    }
  };

  return {sendMessage, addMessageListener: messageListeners.addListener};
};
