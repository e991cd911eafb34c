import { fromByteArray, toByteArray } from 'base64-js';
import { fullUUID } from 'react-native-ble-plx';
import { CodedError, ErrorCode } from '../../domain/errors';
import { toWriteError } from './bleErrors';

const ATT_HEADER_BYTES = 3;

function canNotify(characteristic) {
  return characteristic.isNotifiable || characteristic.isIndicatable;
}

function canWrite(characteristic) {
  return (
    characteristic.isWritableWithoutResponse ||
    characteristic.isWritableWithResponse
  );
}

// Two characteristics can share a UUID, and the library's own look-up takes the first.
function filterByUuid(characteristics, serviceUuid, uuid) {
  return characteristics.filter(
    characteristic =>
      fullUUID(characteristic.serviceUUID) === serviceUuid &&
      fullUUID(characteristic.uuid) === uuid,
  );
}

function writeChunk(characteristic, chunk) {
  const value = fromByteArray(chunk);
  return characteristic.isWritableWithoutResponse
    ? characteristic.writeWithoutResponse(value)
    : characteristic.writeWithResponse(value);
}

/** Returns `{write, close}`, or null if the device lacks the characteristics. */
export function openChannel(
  { characteristics, mtu, isConnected },
  { serviceUuid, notifyUuid, writeUuid },
  onData,
) {
  const notifyCharacteristic = filterByUuid(
    characteristics,
    serviceUuid,
    notifyUuid,
  ).find(canNotify);
  const writeCharacteristic = filterByUuid(
    characteristics,
    serviceUuid,
    writeUuid,
  ).find(canWrite);
  if (!notifyCharacteristic || !writeCharacteristic) {
    return null;
  }

  const chunkSizeBytes = mtu - ATT_HEADER_BYTES;
  // Set once no reply can be received, after which nothing is written either.
  let channelError = null;

  // The library also calls this listener after remove(), with an error.
  const subscription = notifyCharacteristic.monitor((error, characteristic) => {
    channelError ??= error;
    if (!channelError && isConnected() && characteristic.value) {
      onData(toByteArray(characteristic.value));
    }
  });

  function assertWritable() {
    if (!isConnected()) {
      throw new CodedError(
        ErrorCode.CONNECTION_LOST,
        `Cannot write to ${writeUuid}: the link is down`,
      );
    }
    if (channelError) {
      throw channelError;
    }
  }

  return {
    async write(bytes) {
      try {
        for (let offset = 0; offset < bytes.length; offset += chunkSizeBytes) {
          assertWritable();
          await writeChunk(
            writeCharacteristic,
            bytes.subarray(offset, offset + chunkSizeBytes),
          );
        }
      } catch (error) {
        throw toWriteError(error);
      }
    },

    close() {
      channelError ??= new Error(`Channel of service ${serviceUuid} is closed`);
      subscription.remove();
    },
  };
}
