FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build
RUN mkdir /opt/bellwether && cp -R --parents package*.json contract/package.json server/package.json \
  server/dist server/migrations dist/web /opt/bellwether
RUN cd /opt/bellwether && npm ci --omit=dev --workspace server

FROM node:24-slim
COPY --from=build /opt/bellwether /opt/bellwether
WORKDIR /opt/bellwether
RUN install -d -o node /var/lib/bellwether
USER node
# The proxy reaches a container from a private address, not from loopback.
ENV HOST=0.0.0.0 TRUST_PROXY=uniquelocal FILES_DIR=/var/lib/bellwether/files
EXPOSE 3000
CMD ["node", "server/dist/main.js"]
