const PORT_BLOCK_SIZE = 100;

/** One running copy of the project uses the block of ports that starts at `portBase`. */
export function getPorts(portBase: number) {
  if (!Number.isInteger(portBase / PORT_BLOCK_SIZE)) {
    throw new Error(`PORT_BASE must be a multiple of ${PORT_BLOCK_SIZE}, got ${portBase}.`);
  }
  return { api: portBase, stubs: portBase + 25, preview: portBase + 81 };
}

export function getPortBase(port: number): number {
  return port - (port % PORT_BLOCK_SIZE);
}
