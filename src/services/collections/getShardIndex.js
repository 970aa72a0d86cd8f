// Part of the stored format: other values would move records between shards.
const HASH_MULTIPLIER = 131;
const HASH_MODULUS = 1000003;

export function getShardIndex(id, shardCount) {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + id.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash % shardCount;
}
