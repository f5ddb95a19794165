/** Returns a native object that has `members`. Any other member is a stub that can be read, called and extended. */
export function createStub(members: object = {}): object {
  const defaultMembers = { then: undefined, [Symbol.toPrimitive]: () => '', [Symbol.iterator]: () => [].values() };
  const target = Object.assign(function () {}, defaultMembers, members);
  return new Proxy(target, {
    get(_target, name) {
      if (typeof name === 'string' && !(name in target)) Reflect.set(target, name, createStub());
      return Reflect.get(target, name);
    },
    apply: () => createStub(),
  });
}
