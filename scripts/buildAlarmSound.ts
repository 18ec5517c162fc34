/**
 * Synthesises assets/anchor_alarm.wav: `npx tsx scripts/buildAlarmSound.ts`.
 * The format is 16-bit linear PCM, which both platforms accept as a notification sound.
 */
import { writeFileSync } from "node:fs";

const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const DURATION_S = 6;
const PULSE_DURATION_S = 0.25;
const PULSE_GAP_S = 0.04;
const RAMP_DURATION_S = 0.005;
const PEAK_AMPLITUDE = 0.95 * 0x7fff;
/** 520 Hz is the tone of low-frequency fire sounders; the higher pulses carry on a small speaker. */
const PULSE_FREQUENCIES_HZ = [520, 1560, 520, 1560, 2080, 1560, 2080, 1560];

/** Sums the odd harmonics below the Nyquist frequency, so that the wave has no aliasing. */
function sampleSquareWave(frequencyHz: number, timeS: number): number {
  let value = 0;
  for (let harmonic = 1; harmonic * frequencyHz < SAMPLE_RATE_HZ / 2; harmonic += 2) {
    value += Math.sin(2 * Math.PI * harmonic * frequencyHz * timeS) / harmonic;
  }
  return value;
}

function sampleAlarm(timeS: number): number {
  const pulseIndex = Math.floor(timeS / PULSE_DURATION_S) % PULSE_FREQUENCIES_HZ.length;
  const pulseTimeS = timeS % PULSE_DURATION_S;
  const timeToEdgeS = Math.min(pulseTimeS, PULSE_DURATION_S - PULSE_GAP_S - pulseTimeS);
  const gain = Math.max(0, Math.min(1, timeToEdgeS / RAMP_DURATION_S));
  return gain * sampleSquareWave(PULSE_FREQUENCIES_HZ[pulseIndex] ?? 0, pulseTimeS);
}

function encodeWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write("data", 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

const samples = Int16Array.from({ length: DURATION_S * SAMPLE_RATE_HZ }, (_, sampleIndex) =>
  Math.round(PEAK_AMPLITUDE * sampleAlarm(sampleIndex / SAMPLE_RATE_HZ)),
);
writeFileSync("assets/anchor_alarm.wav", encodeWav(samples));
