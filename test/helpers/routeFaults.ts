// Each function takes a route such as 'POST /api/rules'. `kit.intercept(null)` removes the fault.

function interceptRoute(kit, route, handleRequest) {
  kit.intercept(({method, path}, response, applyRequest) => {
    const isMatch = `${method} ${path}` === route;
    if (isMatch) {
      handleRequest(response, applyRequest);
    }
    return isMatch;
  });
}

/** Answers with status 500 without applying the request. */
export function failRoute(kit, route) {
  interceptRoute(kit, route, response => response.writeHead(500).end());
}

/** Holds each request until the returned function is called. */
export function holdRoute(kit, route) {
  let releaseRequests;
  const released = new Promise(resolve => (releaseRequests = resolve));
  interceptRoute(kit, route, async (response, applyRequest) => {
    await released;
    const {status, body} = applyRequest();
    response.writeHead(status).end(JSON.stringify(body));
  });
  return releaseRequests;
}

/** Applies the request and resets the connection in place of the reply. */
export function dropRouteReply(kit, route) {
  interceptRoute(kit, route, (response, applyRequest) => {
    applyRequest();
    response.destroy();
  });
}

/** Resets every connection once the kit holds `ruleCount` rules and is sent another. */
export function failAfterRuleCount(kit, ruleCount) {
  let hasFailed = false;
  kit.intercept(({method}, response) => {
    hasFailed ||= method === 'POST' && kit.device.rules.length >= ruleCount;
    if (hasFailed) {
      response.destroy();
    }
    return hasFailed;
  });
}
