export const SAMPLE_RATE_HZ = 32_000;
export const SAMPLES_PER_AAC_PACKET = 1024;

/** 90.112 s. A whole number of packets needs no encoder padding. */
export const LOOP_PACKET_COUNT = 2816;
export const LOOP_SAMPLE_COUNT = LOOP_PACKET_COUNT * SAMPLES_PER_AAC_PACKET;
export const LOOP_DURATION_SEC = LOOP_SAMPLE_COUNT / SAMPLE_RATE_HZ;
