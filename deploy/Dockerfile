# From the repository's root: docker build -f deploy/Dockerfile -t foreword-server .
FROM node:24-slim AS build
WORKDIR /source
COPY package.json package-lock.json tsconfig.base.json ./
COPY packages/domain/package.json packages/domain/
COPY packages/server/package.json packages/server/
RUN npm ci --omit=dev --workspace @foreword/server --workspace @foreword/domain
COPY packages/domain packages/domain
COPY packages/server packages/server
RUN npm run build --workspace @foreword/server

FROM node:24-slim
WORKDIR /app
COPY --from=build /source/packages/server/build ./
RUN install -d -o node -g node /data
VOLUME /data
USER node
ENV HOST=0.0.0.0 PORT=8787 DATA_DIR=/data NODE_OPTIONS="--max-old-space-size=768 --max-semi-space-size=4"
EXPOSE 8787
HEALTHCHECK --start-period=1m \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "server.cjs"]
