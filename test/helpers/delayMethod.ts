/** Makes the next call of `service[methodName]` wait `delayMs` of fake time before it runs. */
export function delayMethod(service, methodName, delayMs) {
  const method = service[methodName];
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return method(...args);
  });
}
